<resources xmlns:tools="http://schemas.android.com/tools">
  <color name="ground">#131215</color>
  <color name="text">#F2EDE4</color>

  <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
    <item name="colorAccent">@color/text</item>
    <item name="android:editTextBackground">@android:color/transparent</item>
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/ground</item>
  </style>
</resources>
