<resources>
    <string name="app_name">KanjiVocabularyStudy</string>
</resources>
