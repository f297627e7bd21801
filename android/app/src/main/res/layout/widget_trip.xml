<?xml version="1.0" encoding="utf-8"?>
<!-- The countdown, with the trip's times beside it. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:baselineAligned="false"
    android:gravity="center_vertical"
    android:orientation="horizontal">

    <include
        layout="@layout/widget_countdown"
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="1" />

    <LinearLayout
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_marginStart="12dp"
        android:gravity="end"
        android:orientation="vertical">

        <TextView android:id="@+id/departure" style="@style/WidgetText.Title" android:text="@string/picker_departure" />

        <TextView android:id="@+id/travel" style="@style/WidgetText" android:text="@string/picker_travel" />

        <TextView android:id="@+id/arrival" style="@style/WidgetText" android:text="@string/picker_arrival" />

        <TextView android:id="@+id/freshness" style="@style/WidgetText" />
    </LinearLayout>
</LinearLayout>
