<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Centres the logo within the 66 dp safe zone of an adaptive icon. -->
    <group
        android:translateX="22"
        android:translateY="22">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M32,30 C22,31 16,25 16,16 c10,-1 16,5 16,14 z" />
        <path
            android:pathData="M15,51 h22 a6,6 0 0 0 0,-12 h-1 a4,4 0 0 1 -4,-4 v-7"
            android:strokeColor="#16181B"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="#16181B"
            android:pathData="M30,30 c-1,-12 6,-19 18,-19 c1,12 -6,19 -18,19 z" />
    </group>
</vector>
