<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="-8" android:translateY="-8">
        <path
            android:pathData="M32,32 a17,17 0 0 0 0,24 M56,32 a17,17 0 0 1 0,24"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:pathData="M22.5,22.5 a30.4,30.4 0 0 0 0,43 M65.5,22.5 a30.4,30.4 0 0 1 0,43"
            android:strokeAlpha="0.55"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M37,44 a7,7 0 1 0 14,0 a7,7 0 1 0 -14,0 z"
            android:strokeColor="#ffffff"
            android:strokeWidth="2.5" />
    </group>
</vector>
