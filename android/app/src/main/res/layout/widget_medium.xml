<?xml version="1.0" encoding="utf-8"?>
<!-- The medium countdown widget. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetFrame"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_sage"
    android:orientation="vertical">

    <include layout="@layout/widget_trip" />
</LinearLayout>
