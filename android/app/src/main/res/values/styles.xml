<resources>
    <style name="LaunchTheme" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/navy</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
    </style>

    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="android:windowBackground">@color/navy</item>
        <item name="colorAccent">#1463D8</item>
        <!-- A forced dark theme would alter the phase colours. -->
        <item name="android:forceDarkAllowed">false</item>
        <!-- Text inputs draw their own border. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>
</resources>
