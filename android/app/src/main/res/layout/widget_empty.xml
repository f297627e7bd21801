<?xml version="1.0" encoding="utf-8"?>
<!-- Any widget, while there is no trip. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    android:id="@android:id/background"
    style="@style/WidgetFrame"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_plain"
    android:gravity="center"
    android:orientation="vertical">

    <ImageView
        android:id="@+id/mark"
        android:layout_width="36dp"
        android:layout_height="36dp"
        android:importantForAccessibility="no"
        android:src="@drawable/ic_notification"
        android:tint="@color/action"
        tools:ignore="UseAppTint" />

    <TextView style="@style/WidgetText.Title" android:layout_marginTop="4dp" android:text="@string/widget_no_trip" />

    <TextView
        android:id="@+id/add_trip"
        style="@style/WidgetText"
        android:text="@string/widget_add_trip"
        android:textColor="@color/action" />
</LinearLayout>
