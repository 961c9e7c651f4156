<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group
    android:scaleX="0.75"
    android:scaleY="0.75"
    android:translateX="18"
    android:translateY="18">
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
  </group>
</vector>
