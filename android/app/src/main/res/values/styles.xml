<?xml version="1.0" encoding="utf-8"?>
<!-- The app's theme, and the one that shows the mark until the activity starts. -->
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/page</item>
        <item name="colorAccent">@color/action</item>
        <!-- Fields draw their own outline, and AppCompat's underline can crash React Native's text input. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="LaunchTheme" parent="@style/AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
