<resources>
  <string name="app_name" translatable="false">Saldora</string>
</resources>
