<resources>
    <color name="launch_ground">#121615</color>
</resources>
