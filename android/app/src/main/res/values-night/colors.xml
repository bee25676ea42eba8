<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="launch_background">#12302B</color>
    <color name="app_background">#0E1614</color>
    <color name="primary">#7FD3BE</color>
</resources>
