<?xml version="1.0" encoding="utf-8"?>
<!-- A list of trips. The row here is for the widget picker, and is replaced on each redraw. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/rows"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:orientation="vertical">

    <include layout="@layout/widget_row" />
</LinearLayout>
