<?xml version="1.0" encoding="utf-8"?>
<!-- One trip in a list. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:baselineAligned="false"
    android:gravity="center_vertical"
    android:minHeight="44dp"
    android:orientation="horizontal">

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_weight="1"
        android:orientation="vertical">

        <TextView
            android:id="@+id/row_destination"
            style="@style/WidgetText.Title"
            android:text="@string/picker_destination" />

        <TextView android:id="@+id/row_details" style="@style/WidgetText" android:text="@string/picker_arrival" />
    </LinearLayout>

    <LinearLayout
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_marginStart="12dp"
        android:gravity="end"
        android:orientation="vertical">

        <TextView android:id="@+id/row_label" style="@style/WidgetText" android:text="@string/picker_row_label" />

        <TextView
            android:id="@+id/row_time"
            style="@style/WidgetText.Title"
            android:text="@string/picker_row_time"
            android:textColor="@color/sage" />
    </LinearLayout>
</LinearLayout>
