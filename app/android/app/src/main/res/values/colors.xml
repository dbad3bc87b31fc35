<resources>
  <color name="splashscreen_background">#FFFFFF</color>
  <color name="iconBackground">#EEE6DF</color>
  <color name="colorPrimary">#1D1F23</color>
</resources>