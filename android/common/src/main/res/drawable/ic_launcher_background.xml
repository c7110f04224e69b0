<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:endColor="#1149A8"
        android:startColor="@color/navy" />
</shape>
