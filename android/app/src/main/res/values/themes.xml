<?xml version="1.0" encoding="utf-8"?>
<resources>
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <!-- Also the background of the system's splash screen. -->
    <item name="android:windowBackground">@color/launch_background</item>
    <item name="android:statusBarColor">@color/launch_background</item>
    <item name="android:windowLightStatusBar">?attr/isLightTheme</item>
    <item name="colorAccent">@color/accent</item>
    <!-- AppCompat's default draws an underline, and can crash React Native's TextInput. -->
    <item name="android:editTextBackground">@android:color/transparent</item>
  </style>
</resources>
