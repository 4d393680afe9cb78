<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
    <path
        android:fillColor="@color/accent"
        android:pathData="M12,0H32A12,12 0,0 1,44 12V32A12,12 0,0 1,32 44H12A12,12 0,0 1,0 32V12A12,12 0,0 1,12 0Z" />
    <path
        android:pathData="M12.5,13.5V30.5M22,20.5V30.5M31.5,30.4V30.5"
        android:strokeColor="@color/on_accent"
        android:strokeLineCap="round"
        android:strokeWidth="7" />
</vector>
