<?xml version="1.0" encoding="utf-8"?>
<!-- The large countdown widget, with the trips that follow. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetFrame"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_sage"
    android:orientation="vertical">

    <!-- In sp, so that it grows with the text. -->
    <include layout="@layout/widget_trip" android:layout_width="match_parent" android:layout_height="96sp" />

    <TextView style="@style/WidgetText.Label" android:layout_marginTop="12dp" android:text="@string/widget_later" />

    <include layout="@layout/widget_rows" />

    <TextView
        android:id="@+id/nothing_later"
        style="@style/WidgetText.Title"
        android:layout_marginTop="4dp"
        android:text="@string/widget_nothing_later"
        android:visibility="gone" />
</LinearLayout>
