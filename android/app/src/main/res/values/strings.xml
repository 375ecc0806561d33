<resources>
  <string name="app_name" translatable="false">Gyrefold</string>
  <string name="playback_running">Sound is on</string>
</resources>
