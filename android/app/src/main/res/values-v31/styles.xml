<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12 the system draws the launch screen. -->
<resources>
    <style name="LaunchTheme" parent="@style/AppTheme">
        <item name="android:windowSplashScreenBackground">@color/page</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
    </style>
</resources>
