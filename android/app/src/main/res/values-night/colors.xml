<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="launch_background">#070C16</color>
    <color name="accent">#7BA7FF</color>
</resources>
