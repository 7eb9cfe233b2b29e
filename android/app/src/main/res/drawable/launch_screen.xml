<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/canvas" />
    <item
        android:width="96dp"
        android:height="96dp"
        android:gravity="center">
        <shape>
            <corners android:radius="27dp" />
            <solid android:color="@color/lime" />
        </shape>
    </item>
    <item
        android:width="162dp"
        android:height="162dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
