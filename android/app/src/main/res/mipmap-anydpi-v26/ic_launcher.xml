<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/launch_ground" />
    <foreground android:drawable="@mipmap/ic_launcher_face" />
    <monochrome android:drawable="@mipmap/ic_launcher_outline" />
</adaptive-icon>
