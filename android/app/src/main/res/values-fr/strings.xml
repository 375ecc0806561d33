<resources>
  <string name="playback_running">Le son est activé</string>
</resources>
