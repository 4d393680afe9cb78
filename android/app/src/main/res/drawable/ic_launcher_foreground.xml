<?xml version="1.0" encoding="utf-8"?>
<!-- The margin keeps the bars inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group
        android:translateX="14"
        android:translateY="14">
        <path
            android:pathData="M12.5,13.5V30.5M22,20.5V30.5M31.5,30.4V30.5"
            android:strokeColor="@color/on_accent"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
    </group>
</vector>
