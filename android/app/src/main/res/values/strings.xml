<resources>
    <string name="app_name">Memory Palace</string>
</resources>
