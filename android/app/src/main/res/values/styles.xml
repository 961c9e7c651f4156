<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="Theme.Saldora" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="android:windowBackground">@color/window_background</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    <item name="android:windowLightNavigationBar" tools:targetApi="27">@bool/is_light_theme</item>
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="colorPrimary">@color/accent</item>
    <item name="colorAccent">@color/accent</item>
  </style>

  <!-- Android 12 and newer ignore windowBackground here and draw the launcher icon. -->
  <style name="Theme.Saldora.Splash">
    <item name="android:windowBackground">@drawable/splash_screen</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/window_background</item>
  </style>
</resources>
