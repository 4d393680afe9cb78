<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="30"
    android:viewportHeight="30">
    <group
        android:translateX="-7"
        android:translateY="-7">
        <path
            android:pathData="M12.5,13.5V30.5M22,20.5V30.5M31.5,30.4V30.5"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
    </group>
</vector>
