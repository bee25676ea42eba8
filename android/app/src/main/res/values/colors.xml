<?xml version="1.0" encoding="utf-8"?>
<!-- The header, background and primary colors of src/config/colors.js. -->
<resources>
    <color name="icon_background">#0B4A41</color>
    <color name="launch_background">#0B4A41</color>
    <color name="app_background">#F7F4EE</color>
    <color name="primary">#0B5D50</color>
</resources>
