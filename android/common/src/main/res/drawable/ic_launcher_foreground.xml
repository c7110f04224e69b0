<!-- The mark of assets/icon.svg, scaled to the visible 72 of the 108 units. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.72"
        android:scaleY="0.72"
        android:translateX="18"
        android:translateY="18">
        <path
            android:pathData="M18,50 a32,32 0 1,0 64,0 a32,32 0 1,0 -64,0 z"
            android:strokeAlpha="0.25"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="7" />
        <path
            android:pathData="M50,18 a32,32 0 1,1 -32,32"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
        <path
            android:pathData="M31.5,50 a18.5,18.5 0 1,0 37,0 a18.5,18.5 0 1,0 -37,0 z"
            android:strokeColor="#FF5A5F"
            android:strokeWidth="7" />
        <path
            android:fillColor="#FFC933"
            android:pathData="M41.5,50 a8.5,8.5 0 1,0 17,0 a8.5,8.5 0 1,0 -17,0 z" />
    </group>
</vector>
