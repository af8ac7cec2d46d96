<resources>
  <color name="primary">#35C9A2</color>
  <color name="splashscreen_background">#0C302E</color>
  <color name="window_background">#0A1112</color>
</resources>
