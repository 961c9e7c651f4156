<resources>
  <color name="window_background">#F5F7FB</color>
  <color name="accent">#2A68E4</color>
</resources>
