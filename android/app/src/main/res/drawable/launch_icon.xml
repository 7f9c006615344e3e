<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/app-icon.svg by "npm run generate:icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="1.5"
        android:scaleY="1.5"
        android:translateX="108"
        android:translateY="108">
        <path
            android:fillColor="#16233B"
            android:fillType="evenOdd"
            android:pathData="M11,0 h26 a11,11 0 0 1 11,11 v26 a11,11 0 0 1 -11,11 h-26 a11,11 0 0 1 -11,-11 v-26 a11,11 0 0 1 11,-11z" />
        <path
            android:strokeColor="#7BA7FF"
            android:strokeWidth="3"
            android:strokeLineCap="round"
            android:pathData="M10 11v26M38 11v26" />
        <path
            android:fillColor="#EDF2FA"
            android:fillType="evenOdd"
            android:pathData="M15.8,15 h11.4 a1.8,1.8 0 0 1 1.8,1.8 v4.4 a1.8,1.8 0 0 1 -1.8,1.8 h-11.4 a1.8,1.8 0 0 1 -1.8,-1.8 v-4.4 a1.8,1.8 0 0 1 1.8,-1.8z" />
        <path
            android:fillColor="#EDF2FA"
            android:fillType="evenOdd"
            android:pathData="M15.8,25 h11.4 a1.8,1.8 0 0 1 1.8,1.8 v4.4 a1.8,1.8 0 0 1 -1.8,1.8 h-11.4 a1.8,1.8 0 0 1 -1.8,-1.8 v-4.4 a1.8,1.8 0 0 1 1.8,-1.8z" />
        <path
            android:fillColor="#16233B"
            android:fillType="evenOdd"
            android:pathData="M16.3,19 a1.2,1.2 0 1 1 2.4,0 a1.2,1.2 0 1 1 -2.4,0z" />
        <path
            android:fillColor="#16233B"
            android:fillType="evenOdd"
            android:pathData="M16.3,29 a1.2,1.2 0 1 1 2.4,0 a1.2,1.2 0 1 1 -2.4,0z" />
        <path
            android:fillColor="#34D399"
            android:fillType="evenOdd"
            android:pathData="M32.4,15 h0.8 a1.4,1.4 0 0 1 1.4,1.4 v15.2 a1.4,1.4 0 0 1 -1.4,1.4 h-0.8 a1.4,1.4 0 0 1 -1.4,-1.4 v-15.2 a1.4,1.4 0 0 1 1.4,-1.4z" />
    </group>
</vector>
