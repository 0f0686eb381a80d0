<resources>
    <string name="app_name">MemoryPalace</string>
</resources>
