<?xml version="1.0" encoding="utf-8"?>
<!-- The figure, with its label above and the destination below. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:orientation="vertical">

    <TextView
        android:id="@+id/label"
        style="@style/WidgetText.Label"
        android:text="@string/picker_label"
        android:textColor="@color/sage" />

    <Chronometer android:id="@+id/ticking_figure" style="@style/WidgetFigure" android:visibility="gone" />

    <TextView android:id="@+id/still_figure" style="@style/WidgetFigure" android:text="@string/picker_figure" />

    <TextView android:id="@+id/destination" style="@style/WidgetText.Title" android:text="@string/picker_destination" />
</LinearLayout>
