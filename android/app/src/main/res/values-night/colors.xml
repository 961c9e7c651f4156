<resources>
  <color name="window_background">#0C111D</color>
  <color name="accent">#8DB3FF</color>
</resources>
