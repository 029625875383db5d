<resources>
  <string name="app_name">Kanji Vocabulary Study</string>
  <string name="launcher_name">Kanji Study</string>
</resources>
