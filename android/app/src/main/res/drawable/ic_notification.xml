<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="64"
  android:viewportHeight="64">
  <path
    android:pathData="M32,5 a27,27 0 1,1 -27,27"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeWidth="6" />
  <path android:fillColor="#FFFFFF" android:pathData="M8.9,12.9 a4,4 0 1,0 8,0 a4,4 0 1,0 -8,0" />
  <path
    android:pathData="M18.5,25 L25,42 L32,29 L39,42 L45.5,25"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="5.5" />
</vector>
