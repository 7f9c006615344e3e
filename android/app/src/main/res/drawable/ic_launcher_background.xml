<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/app-icon.svg by "npm run generate:icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="2.25"
        android:scaleY="2.25"
        android:translateX="0"
        android:translateY="0">
        <path
            android:fillColor="#16233B"
            android:fillType="evenOdd"
            android:pathData="M0,0 h48 v48 h-48z" />
    </group>
</vector>
