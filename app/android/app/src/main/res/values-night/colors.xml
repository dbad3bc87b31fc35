<resources>
  <color name="splashscreen_background">#151413</color>
</resources>