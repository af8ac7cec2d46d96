<resources>
  <string name="app_name">Wardiya</string>
  <!-- The layout direction follows the app's language setting, not the phone's language. See DirectionView.tsx. -->
  <string name="ExpoLocalization_supportsRTL" translatable="false">false</string>
</resources>
