<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="launch_background">#FCFCFB</color>
  <color name="accent">#0A64C8</color>
  <color name="icon_background">#1F5C73</color>
</resources>
