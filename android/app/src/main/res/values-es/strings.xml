<resources>
  <string name="playback_running">El sonido está activado</string>
</resources>
