<resources>
  <string name="playback_running">Der Ton ist an</string>
</resources>
