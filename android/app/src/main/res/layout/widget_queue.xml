<?xml version="1.0" encoding="utf-8"?>
<!-- The widget of upcoming trips. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    android:id="@android:id/background"
    style="@style/WidgetFrame"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_plain"
    android:orientation="vertical">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:gravity="center_vertical"
        android:orientation="horizontal">

        <ImageView
            android:id="@+id/mark"
            android:layout_width="22dp"
            android:layout_height="22dp"
            android:importantForAccessibility="no"
            android:src="@drawable/ic_notification"
            android:tint="@color/action"
            tools:ignore="UseAppTint" />

        <TextView style="@style/WidgetText.Label" android:layout_marginStart="8dp" android:text="@string/widget_queue" />
    </LinearLayout>

    <include layout="@layout/widget_rows" />
</LinearLayout>
