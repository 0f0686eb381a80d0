<resources>
    <color name="launch_ground">#F9FBFA</color>
</resources>
