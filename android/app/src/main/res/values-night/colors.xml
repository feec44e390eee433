<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="launch_background">#151515</color>
  <color name="accent">#6DB3FF</color>
</resources>
