<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="launch_background">#F3F5F9</color>
    <color name="accent">#1F5EEB</color>
</resources>
