<resources>
    <color name="launch_background">#22074A</color>
    <color name="accent">#FFD24A</color>
</resources>
