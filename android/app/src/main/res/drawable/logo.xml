<vector xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:aapt="http://schemas.android.com/aapt"
  android:width="96dp"
  android:height="96dp"
  android:viewportWidth="96"
  android:viewportHeight="96">
  <path android:pathData="M26,0H70a26,26 0,0 1,26 26V70a26,26 0,0 1,-26 26H26a26,26 0,0 1,-26 -26V26a26,26 0,0 1,26 -26z">
    <aapt:attr name="android:fillColor">
      <gradient
        android:endColor="#5A4FE4"
        android:endX="96"
        android:endY="96"
        android:startColor="#2A68E4"
        android:startX="0"
        android:startY="0"
        android:type="linear" />
    </aapt:attr>
  </path>
  <path
    android:pathData="M55,28H39a10,10 0,0 0,0 20h18a10,10 0,0 1,0 20H41"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeWidth="9" />
  <path
    android:fillColor="#7CF0B4"
    android:pathData="M63,28a5,5 0,1 0,10 0a5,5 0,1 0,-10 0z" />
  <path
    android:fillColor="#FFAE9C"
    android:pathData="M23,68a5,5 0,1 0,10 0a5,5 0,1 0,-10 0z" />
</vector>
