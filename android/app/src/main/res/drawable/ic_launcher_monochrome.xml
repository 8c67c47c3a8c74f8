<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- The cone of assets/icon.svg, inside the 66 dp circle that no launcher mask clips. -->
    <group android:scaleX="0.64" android:scaleY="0.64" android:translateX="22" android:translateY="22">
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.4" android:pathData="M24,76 L34.4,16.9 A60,60 0 0 1 83.1,65.6 Z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.55" android:pathData="M24,76 L31.6,32.7 A44,44 0 0 1 67.3,68.4 Z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="1" android:pathData="M24,76 L28.9,48.4 A28,28 0 0 1 51.6,71.1 Z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="1" android:pathData="M16.5,76 A7.5,7.5 0 1 0 31.5,76 A7.5,7.5 0 1 0 16.5,76 Z" />
    </group>
</vector>
