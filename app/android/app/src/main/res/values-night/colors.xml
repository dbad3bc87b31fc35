<resources>
  <color name="splashscreen_background">#151413</color>
  <color name="colorPrimary">#F3EEE8</color>
</resources>