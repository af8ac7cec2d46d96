<resources>
  <color name="launcher_background">#0B4A45</color>
  <color name="primary">#087A62</color>
  <color name="splashscreen_background">#0B4A45</color>
  <color name="window_background">#F3F6F7</color>
</resources>
