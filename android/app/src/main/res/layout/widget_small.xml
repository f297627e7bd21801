<?xml version="1.0" encoding="utf-8"?>
<!-- The small countdown widget. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetFrame"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_sage"
    android:orientation="vertical">

    <include
        layout="@layout/widget_countdown"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1" />

    <TextView android:id="@+id/footnote" style="@style/WidgetText" android:text="@string/picker_departure" />
</LinearLayout>
