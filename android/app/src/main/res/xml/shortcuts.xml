<?xml version="1.0" encoding="utf-8"?>
<!-- Opens the countdown from the icon's long-press menu, or by asking the assistant. -->
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <capability android:name="actions.intent.OPEN_APP_FEATURE">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="doorcue://home"
            android:targetClass="app.doorcue.MainActivity"
            android:targetPackage="app.doorcue">
            <parameter android:name="feature" android:key="feature" />
        </intent>
    </capability>

    <shortcut
        android:icon="@mipmap/ic_launcher_0_0"
        android:shortcutId="countdown"
        android:shortcutLongLabel="@string/shortcut_long"
        android:shortcutShortLabel="@string/shortcut_short">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="doorcue://home"
            android:targetClass="app.doorcue.MainActivity"
            android:targetPackage="app.doorcue" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/shortcut_phrases" />
        </capability-binding>
    </shortcut>
</shortcuts>
