<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M9,2 h7 a2,2 0 0,1 2,2 v9 M18,18 v2 a2,2 0 0,1 -2,2 h-8 a2,2 0 0,1 -2,-2 v-14 M3,3 l18,18"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
