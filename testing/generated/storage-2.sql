CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
CREATE TABLE sync_state (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
CREATE TABLE learner (
      id TEXT PRIMARY KEY, username TEXT NOT NULL, level INTEGER NOT NULL,
      max_level_granted INTEGER NOT NULL, vacation_started_at INTEGER);
CREATE TABLE subjects (
      id INTEGER PRIMARY KEY, type TEXT NOT NULL, level INTEGER NOT NULL,
      lesson_position INTEGER NOT NULL, srs_system_id INTEGER NOT NULL, hidden INTEGER NOT NULL,
      characters TEXT, image_url TEXT, meaning TEXT NOT NULL, reading TEXT);
CREATE TABLE subject_cores (id INTEGER PRIMARY KEY, json TEXT NOT NULL);
CREATE TABLE subject_texts (id INTEGER PRIMARY KEY, json TEXT NOT NULL);
CREATE TABLE search_entries (id INTEGER PRIMARY KEY, entry TEXT NOT NULL);
CREATE TABLE answer_keys (id INTEGER NOT NULL, key TEXT NOT NULL, PRIMARY KEY (id, key)) WITHOUT ROWID;
CREATE TABLE assignments (
      subject_id INTEGER PRIMARY KEY, id INTEGER NOT NULL, stage INTEGER NOT NULL,
      unlocked_at INTEGER, started_at INTEGER, available_at INTEGER, passed_at INTEGER,
      hidden INTEGER NOT NULL, updated_at INTEGER);
CREATE TABLE statistics (
      subject_id INTEGER PRIMARY KEY, id INTEGER NOT NULL,
      meaning_right INTEGER NOT NULL, meaning_wrong INTEGER NOT NULL, meaning_streak INTEGER NOT NULL,
      reading_right INTEGER NOT NULL, reading_wrong INTEGER NOT NULL, reading_streak INTEGER NOT NULL,
      updated_at INTEGER NOT NULL);
CREATE TABLE materials (
      subject_id INTEGER PRIMARY KEY, id INTEGER NOT NULL, synonyms TEXT NOT NULL,
      meaning_note TEXT NOT NULL, reading_note TEXT NOT NULL);
CREATE TABLE progressions (
      id INTEGER PRIMARY KEY, level INTEGER NOT NULL, unlocked_at INTEGER, started_at INTEGER,
      passed_at INTEGER, abandoned_at INTEGER);
CREATE TABLE resets (id INTEGER PRIMARY KEY, target_level INTEGER NOT NULL, confirmed_at INTEGER);
CREATE TABLE srs_systems (id INTEGER PRIMARY KEY, intervals TEXT NOT NULL);
CREATE TABLE outbox (
      id INTEGER PRIMARY KEY AUTOINCREMENT, kind TEXT NOT NULL, subject_id INTEGER NOT NULL,
      done_at INTEGER NOT NULL, work TEXT NOT NULL, held INTEGER NOT NULL,
      attempts INTEGER NOT NULL DEFAULT 0, refusals INTEGER NOT NULL DEFAULT 0);
CREATE TABLE receipts (
      id INTEGER PRIMARY KEY AUTOINCREMENT, kind TEXT NOT NULL, subject_id INTEGER NOT NULL,
      done_at INTEGER NOT NULL, work TEXT NOT NULL, settled_at INTEGER NOT NULL,
      status TEXT NOT NULL, outcome TEXT NOT NULL, seen INTEGER NOT NULL DEFAULT 0);
CREATE TABLE session_plans (purpose TEXT PRIMARY KEY, json TEXT NOT NULL);
CREATE TABLE session_progress (purpose TEXT PRIMARY KEY, json TEXT NOT NULL);
CREATE TABLE open_misses (subject_id INTEGER PRIMARY KEY, available_at INTEGER, misses TEXT NOT NULL);
CREATE TABLE answers (
      id INTEGER PRIMARY KEY, subject_id INTEGER NOT NULL, at INTEGER NOT NULL,
      purpose TEXT NOT NULL, question TEXT NOT NULL, verdict TEXT NOT NULL, typed TEXT NOT NULL,
      mix_up_id INTEGER, time_spent INTEGER NOT NULL, finish TEXT);
CREATE TABLE study_slots (
      at INTEGER PRIMARY KEY, right_answers INTEGER NOT NULL, wrong_answers INTEGER NOT NULL,
      finished_items INTEGER NOT NULL, clean_items INTEGER NOT NULL, lessons INTEGER NOT NULL,
      time_spent INTEGER NOT NULL);
INSERT INTO settings VALUES ('defaultSort', '"level"');
INSERT INTO settings VALUES ('quietHours', '{"from":22,"until":7}');
INSERT INTO settings VALUES ('theme', '"dark"');
INSERT INTO sync_state VALUES ('assignments', '{"changedAfter":"2027-01-06T09:20:00.000037Z","unreadable":[]}');
INSERT INTO sync_state VALUES ('clockOffset', '0');
INSERT INTO sync_state VALUES ('lastSyncAt', '1799227200000');
INSERT INTO sync_state VALUES ('materials', '{"changedAfter":"2027-01-06T09:20:00.000017Z","unreadable":[]}');
INSERT INTO sync_state VALUES ('progressions', '{"changedAfter":"2027-01-06T09:20:00.000002Z","unreadable":[]}');
INSERT INTO sync_state VALUES ('progressionsAsOf', '"2027-01-06T09:20:00.000037Z"');
INSERT INTO sync_state VALUES ('resets', '{"changedAfter":null,"unreadable":[]}');
INSERT INTO sync_state VALUES ('srsSystems', '{"changedAfter":"2020-06-09T03:36:51.134752Z","unreadable":[]}');
INSERT INTO sync_state VALUES ('statistics', '{"changedAfter":"2027-01-06T09:20:00.000034Z","unreadable":[]}');
INSERT INTO sync_state VALUES ('subjects', '{"changedAfter":"2027-01-06T09:20:00.000000Z","unreadable":[]}');
INSERT INTO learner VALUES ('2a3a41fe-4a48-428e-a308-942a52d5f712', 'sample-learner', 1, 60, NULL);
INSERT INTO subjects VALUES (1, 'radical', 1, 0, 2, 0, '丁', NULL, 'Amber Basket', NULL);
INSERT INTO subjects VALUES (2, 'radical', 1, 1, 2, 0, '丂', NULL, 'Amber Candle', NULL);
INSERT INTO subjects VALUES (3, 'radical', 1, 2, 2, 1, '七', NULL, 'Amber Dolphin', NULL);
INSERT INTO subjects VALUES (4, 'kanji', 1, 3, 2, 0, '丄', NULL, 'Amber Engine', 'こか');
INSERT INTO subjects VALUES (5, 'kanji', 1, 4, 2, 0, '丅', NULL, 'Amber Feather', 'さか');
INSERT INTO subjects VALUES (6, 'kanji', 1, 5, 2, 0, '丆', NULL, 'Amber Garden', 'すか');
INSERT INTO subjects VALUES (7, 'kanji', 1, 6, 2, 0, '万', NULL, 'Amber Helmet', 'せか');
INSERT INTO subjects VALUES (8, 'kanji', 1, 7, 2, 0, '丈', NULL, 'Amber Island', 'そか');
INSERT INTO subjects VALUES (9, 'vocabulary', 1, 8, 2, 0, '丄た', NULL, 'Amber Journey', 'こかた');
INSERT INTO subjects VALUES (10, 'vocabulary', 1, 9, 2, 0, '丅て', NULL, 'Amber Lantern', 'さかて');
INSERT INTO subjects VALUES (11, 'vocabulary', 1, 10, 2, 0, '丆と', NULL, 'Amber Mirror', 'すかと');
INSERT INTO subjects VALUES (12, 'vocabulary', 1, 11, 2, 0, '万ま', NULL, 'Broken Anchor', 'せかま');
INSERT INTO subjects VALUES (13, 'vocabulary', 1, 12, 2, 0, '丈み', NULL, 'Broken Basket', 'そかみ');
INSERT INTO subjects VALUES (14, 'vocabulary', 1, 13, 2, 0, '丄む', NULL, 'Broken Candle', 'こかむ');
INSERT INTO subjects VALUES (15, 'kana_vocabulary', 1, 14, 2, 0, 'めかか', NULL, 'Broken Dolphin', NULL);
INSERT INTO subject_cores VALUES (1, '{"id":1,"type":"radical","level":1,"characters":"丁","imageUrl":null,"primaryMeaning":"Amber Basket","primaryReading":null,"lessonPosition":0,"srsSystemId":2,"hidden":false,"meanings":[{"text":"Amber Basket","primary":true,"accepted":true}],"whitelist":[],"blacklist":[],"readings":[],"componentIds":[],"lookAlikeIds":[]}');
INSERT INTO subject_cores VALUES (2, '{"id":2,"type":"radical","level":1,"characters":"丂","imageUrl":null,"primaryMeaning":"Amber Candle","primaryReading":null,"lessonPosition":1,"srsSystemId":2,"hidden":false,"meanings":[{"text":"Amber Candle","primary":true,"accepted":true}],"whitelist":[],"blacklist":[],"readings":[],"componentIds":[],"lookAlikeIds":[]}');
INSERT INTO subject_cores VALUES (3, '{"id":3,"type":"radical","level":1,"characters":"七","imageUrl":null,"primaryMeaning":"Amber Dolphin","primaryReading":null,"lessonPosition":2,"srsSystemId":2,"hidden":true,"meanings":[{"text":"Amber Dolphin","primary":true,"accepted":true}],"whitelist":[],"blacklist":[],"readings":[],"componentIds":[],"lookAlikeIds":[]}');
INSERT INTO subject_cores VALUES (4, '{"id":4,"type":"kanji","level":1,"characters":"丄","imageUrl":null,"primaryMeaning":"Amber Engine","primaryReading":"こか","lessonPosition":3,"srsSystemId":2,"hidden":false,"meanings":[{"text":"Amber Engine","primary":true,"accepted":true}],"whitelist":[],"blacklist":[],"readings":[{"text":"こか","type":"onyomi","primary":true,"accepted":true},{"text":"おこか","type":"kunyomi","primary":false,"accepted":false}],"componentIds":[1],"lookAlikeIds":[]}');
INSERT INTO subject_cores VALUES (5, '{"id":5,"type":"kanji","level":1,"characters":"丅","imageUrl":null,"primaryMeaning":"Amber Feather","primaryReading":"さか","lessonPosition":4,"srsSystemId":2,"hidden":false,"meanings":[{"text":"Amber Feather","primary":true,"accepted":true}],"whitelist":[],"blacklist":[],"readings":[{"text":"さか","type":"onyomi","primary":true,"accepted":true},{"text":"おさか","type":"kunyomi","primary":false,"accepted":false}],"componentIds":[2],"lookAlikeIds":[]}');
INSERT INTO subject_cores VALUES (6, '{"id":6,"type":"kanji","level":1,"characters":"丆","imageUrl":null,"primaryMeaning":"Amber Garden","primaryReading":"すか","lessonPosition":5,"srsSystemId":2,"hidden":false,"meanings":[{"text":"Amber Garden","primary":true,"accepted":true}],"whitelist":[],"blacklist":[],"readings":[{"text":"すか","type":"onyomi","primary":true,"accepted":true},{"text":"おすか","type":"kunyomi","primary":false,"accepted":false}],"componentIds":[3],"lookAlikeIds":[]}');
INSERT INTO subject_cores VALUES (7, '{"id":7,"type":"kanji","level":1,"characters":"万","imageUrl":null,"primaryMeaning":"Amber Helmet","primaryReading":"せか","lessonPosition":6,"srsSystemId":2,"hidden":false,"meanings":[{"text":"Amber Helmet","primary":true,"accepted":true}],"whitelist":[],"blacklist":[],"readings":[{"text":"せか","type":"onyomi","primary":true,"accepted":true},{"text":"おせか","type":"kunyomi","primary":false,"accepted":false}],"componentIds":[1],"lookAlikeIds":[]}');
INSERT INTO subject_cores VALUES (8, '{"id":8,"type":"kanji","level":1,"characters":"丈","imageUrl":null,"primaryMeaning":"Amber Island","primaryReading":"そか","lessonPosition":7,"srsSystemId":2,"hidden":false,"meanings":[{"text":"Amber Island","primary":true,"accepted":true}],"whitelist":[],"blacklist":[],"readings":[{"text":"そか","type":"onyomi","primary":true,"accepted":true},{"text":"おそか","type":"kunyomi","primary":false,"accepted":false}],"componentIds":[2],"lookAlikeIds":[]}');
INSERT INTO subject_cores VALUES (9, '{"id":9,"type":"vocabulary","level":1,"characters":"丄た","imageUrl":null,"primaryMeaning":"Amber Journey","primaryReading":"こかた","lessonPosition":8,"srsSystemId":2,"hidden":false,"meanings":[{"text":"Amber Journey","primary":true,"accepted":true}],"whitelist":[],"blacklist":[],"readings":[{"text":"こかた","type":null,"primary":true,"accepted":true}],"componentIds":[4],"lookAlikeIds":[]}');
INSERT INTO subject_cores VALUES (10, '{"id":10,"type":"vocabulary","level":1,"characters":"丅て","imageUrl":null,"primaryMeaning":"Amber Lantern","primaryReading":"さかて","lessonPosition":9,"srsSystemId":2,"hidden":false,"meanings":[{"text":"Amber Lantern","primary":true,"accepted":true}],"whitelist":[],"blacklist":[],"readings":[{"text":"さかて","type":null,"primary":true,"accepted":true}],"componentIds":[5],"lookAlikeIds":[]}');
INSERT INTO subject_cores VALUES (11, '{"id":11,"type":"vocabulary","level":1,"characters":"丆と","imageUrl":null,"primaryMeaning":"Amber Mirror","primaryReading":"すかと","lessonPosition":10,"srsSystemId":2,"hidden":false,"meanings":[{"text":"Amber Mirror","primary":true,"accepted":true}],"whitelist":[],"blacklist":[],"readings":[{"text":"すかと","type":null,"primary":true,"accepted":true}],"componentIds":[6],"lookAlikeIds":[]}');
INSERT INTO subject_cores VALUES (12, '{"id":12,"type":"vocabulary","level":1,"characters":"万ま","imageUrl":null,"primaryMeaning":"Broken Anchor","primaryReading":"せかま","lessonPosition":11,"srsSystemId":2,"hidden":false,"meanings":[{"text":"Broken Anchor","primary":true,"accepted":true}],"whitelist":[],"blacklist":[],"readings":[{"text":"せかま","type":null,"primary":true,"accepted":true}],"componentIds":[7],"lookAlikeIds":[]}');
INSERT INTO subject_cores VALUES (13, '{"id":13,"type":"vocabulary","level":1,"characters":"丈み","imageUrl":null,"primaryMeaning":"Broken Basket","primaryReading":"そかみ","lessonPosition":12,"srsSystemId":2,"hidden":false,"meanings":[{"text":"Broken Basket","primary":true,"accepted":true}],"whitelist":[],"blacklist":[],"readings":[{"text":"そかみ","type":null,"primary":true,"accepted":true}],"componentIds":[8],"lookAlikeIds":[]}');
INSERT INTO subject_cores VALUES (14, '{"id":14,"type":"vocabulary","level":1,"characters":"丄む","imageUrl":null,"primaryMeaning":"Broken Candle","primaryReading":"こかむ","lessonPosition":13,"srsSystemId":2,"hidden":false,"meanings":[{"text":"Broken Candle","primary":true,"accepted":true}],"whitelist":[],"blacklist":[],"readings":[{"text":"こかむ","type":null,"primary":true,"accepted":true}],"componentIds":[4],"lookAlikeIds":[]}');
INSERT INTO subject_cores VALUES (15, '{"id":15,"type":"kana_vocabulary","level":1,"characters":"めかか","imageUrl":null,"primaryMeaning":"Broken Dolphin","primaryReading":null,"lessonPosition":14,"srsSystemId":2,"hidden":false,"meanings":[{"text":"Broken Dolphin","primary":true,"accepted":true}],"whitelist":[],"blacklist":[],"readings":[],"componentIds":[],"lookAlikeIds":[]}');
INSERT INTO subject_texts VALUES (1, '{"id":1,"usedInIds":[4,7],"meaningMnemonic":"Picture the <meaning>Amber Basket</meaning>.","meaningHint":null,"readingMnemonic":null,"readingHint":null,"partsOfSpeech":[],"sentences":[],"recordings":[]}');
INSERT INTO subject_texts VALUES (2, '{"id":2,"usedInIds":[5,8],"meaningMnemonic":"Picture the <meaning>Amber Candle</meaning>.","meaningHint":null,"readingMnemonic":null,"readingHint":null,"partsOfSpeech":[],"sentences":[],"recordings":[]}');
INSERT INTO subject_texts VALUES (3, '{"id":3,"usedInIds":[6],"meaningMnemonic":"Picture the <meaning>Amber Dolphin</meaning>.","meaningHint":null,"readingMnemonic":null,"readingHint":null,"partsOfSpeech":[],"sentences":[],"recordings":[]}');
INSERT INTO subject_texts VALUES (4, '{"id":4,"usedInIds":[9,14],"meaningMnemonic":"Picture the <meaning>Amber Engine</meaning>.","meaningHint":null,"readingMnemonic":"Say <reading>こか</reading>.","readingHint":null,"partsOfSpeech":[],"sentences":[],"recordings":[]}');
INSERT INTO subject_texts VALUES (5, '{"id":5,"usedInIds":[10],"meaningMnemonic":"Picture the <meaning>Amber Feather</meaning>.","meaningHint":null,"readingMnemonic":"Say <reading>さか</reading>.","readingHint":null,"partsOfSpeech":[],"sentences":[],"recordings":[]}');
INSERT INTO subject_texts VALUES (6, '{"id":6,"usedInIds":[11],"meaningMnemonic":"Picture the <meaning>Amber Garden</meaning>.","meaningHint":null,"readingMnemonic":"Say <reading>すか</reading>.","readingHint":null,"partsOfSpeech":[],"sentences":[],"recordings":[]}');
INSERT INTO subject_texts VALUES (7, '{"id":7,"usedInIds":[12],"meaningMnemonic":"Picture the <meaning>Amber Helmet</meaning>.","meaningHint":null,"readingMnemonic":"Say <reading>せか</reading>.","readingHint":null,"partsOfSpeech":[],"sentences":[],"recordings":[]}');
INSERT INTO subject_texts VALUES (8, '{"id":8,"usedInIds":[13],"meaningMnemonic":"Picture the <meaning>Amber Island</meaning>.","meaningHint":null,"readingMnemonic":"Say <reading>そか</reading>.","readingHint":null,"partsOfSpeech":[],"sentences":[],"recordings":[]}');
INSERT INTO subject_texts VALUES (9, '{"id":9,"usedInIds":[],"meaningMnemonic":"Picture the <meaning>Amber Journey</meaning>.","meaningHint":null,"readingMnemonic":"Say <reading>こかた</reading>.","readingHint":null,"partsOfSpeech":["noun"],"sentences":[{"en":"This is the amber journey.","ja":"これは丄たです。"}],"recordings":[{"url":"http://127.0.0.1:4181/small-audio-9","reading":"こかた","voice":"Sample voice"}]}');
INSERT INTO subject_texts VALUES (10, '{"id":10,"usedInIds":[],"meaningMnemonic":"Picture the <meaning>Amber Lantern</meaning>.","meaningHint":null,"readingMnemonic":"Say <reading>さかて</reading>.","readingHint":null,"partsOfSpeech":["noun"],"sentences":[{"en":"This is the amber lantern.","ja":"これは丅てです。"}],"recordings":[{"url":"http://127.0.0.1:4181/small-audio-10","reading":"さかて","voice":"Sample voice"}]}');
INSERT INTO subject_texts VALUES (11, '{"id":11,"usedInIds":[],"meaningMnemonic":"Picture the <meaning>Amber Mirror</meaning>.","meaningHint":null,"readingMnemonic":"Say <reading>すかと</reading>.","readingHint":null,"partsOfSpeech":["noun"],"sentences":[{"en":"This is the amber mirror.","ja":"これは丆とです。"}],"recordings":[{"url":"http://127.0.0.1:4181/small-audio-11","reading":"すかと","voice":"Sample voice"}]}');
INSERT INTO subject_texts VALUES (12, '{"id":12,"usedInIds":[],"meaningMnemonic":"Picture the <meaning>Broken Anchor</meaning>.","meaningHint":null,"readingMnemonic":"Say <reading>せかま</reading>.","readingHint":null,"partsOfSpeech":["noun"],"sentences":[{"en":"This is the broken anchor.","ja":"これは万まです。"}],"recordings":[{"url":"http://127.0.0.1:4181/small-audio-12","reading":"せかま","voice":"Sample voice"}]}');
INSERT INTO subject_texts VALUES (13, '{"id":13,"usedInIds":[],"meaningMnemonic":"Picture the <meaning>Broken Basket</meaning>.","meaningHint":null,"readingMnemonic":"Say <reading>そかみ</reading>.","readingHint":null,"partsOfSpeech":["noun"],"sentences":[{"en":"This is the broken basket.","ja":"これは丈みです。"}],"recordings":[{"url":"http://127.0.0.1:4181/small-audio-13","reading":"そかみ","voice":"Sample voice"}]}');
INSERT INTO subject_texts VALUES (14, '{"id":14,"usedInIds":[],"meaningMnemonic":"Picture the <meaning>Broken Candle</meaning>.","meaningHint":null,"readingMnemonic":"Say <reading>こかむ</reading>.","readingHint":null,"partsOfSpeech":["noun"],"sentences":[{"en":"This is the broken candle.","ja":"これは丄むです。"}],"recordings":[{"url":"http://127.0.0.1:4181/small-audio-14","reading":"こかむ","voice":"Sample voice"}]}');
INSERT INTO subject_texts VALUES (15, '{"id":15,"usedInIds":[],"meaningMnemonic":"Picture the <meaning>Broken Dolphin</meaning>.","meaningHint":null,"readingMnemonic":null,"readingHint":null,"partsOfSpeech":["noun"],"sentences":[{"en":"This is the broken dolphin.","ja":"これはめかかです。"}],"recordings":[{"url":"http://127.0.0.1:4181/small-audio-15","reading":"めかか","voice":"Sample voice"}]}');
INSERT INTO search_entries VALUES (1, '	丁	amber basket	1
');
INSERT INTO search_entries VALUES (2, '	丂	amber candle	2
');
INSERT INTO search_entries VALUES (3, '	七	amber dolphin	3
');
INSERT INTO search_entries VALUES (4, '	丄	amber engine	こか	おこか	4
');
INSERT INTO search_entries VALUES (5, '	丅	amber feather	さか	おさか	5
');
INSERT INTO search_entries VALUES (6, '	丆	amber garden	すか	おすか	6
');
INSERT INTO search_entries VALUES (7, '	万	amber helmet	せか	おせか	7
');
INSERT INTO search_entries VALUES (8, '	丈	amber island	そか	おそか	8
');
INSERT INTO search_entries VALUES (9, '	丄た	amber journey	こかた	9
');
INSERT INTO search_entries VALUES (10, '	丅て	amber lantern	さかて	10
');
INSERT INTO search_entries VALUES (11, '	丆と	amber mirror	すかと	11
');
INSERT INTO search_entries VALUES (12, '	万ま	broken anchor	せかま	12
');
INSERT INTO search_entries VALUES (13, '	丈み	broken basket	そかみ	13
');
INSERT INTO search_entries VALUES (14, '	丄む	broken candle	こかむ	14
');
INSERT INTO search_entries VALUES (15, '	めかか	broken dolphin	15
');
INSERT INTO answer_keys VALUES (1, 'amber basket');
INSERT INTO answer_keys VALUES (2, 'amber candle');
INSERT INTO answer_keys VALUES (3, 'amber dolphin');
INSERT INTO answer_keys VALUES (4, 'amber engine');
INSERT INTO answer_keys VALUES (5, 'amber feather');
INSERT INTO answer_keys VALUES (6, 'amber garden');
INSERT INTO answer_keys VALUES (7, 'amber helmet');
INSERT INTO answer_keys VALUES (8, 'amber island');
INSERT INTO answer_keys VALUES (9, 'amber journey');
INSERT INTO answer_keys VALUES (10, 'amber lantern');
INSERT INTO answer_keys VALUES (11, 'amber mirror');
INSERT INTO answer_keys VALUES (12, 'broken anchor');
INSERT INTO answer_keys VALUES (13, 'broken basket');
INSERT INTO answer_keys VALUES (14, 'broken candle');
INSERT INTO answer_keys VALUES (15, 'broken dolphin');
INSERT INTO answer_keys VALUES (4, 'こか');
INSERT INTO answer_keys VALUES (9, 'こかた');
INSERT INTO answer_keys VALUES (14, 'こかむ');
INSERT INTO answer_keys VALUES (5, 'さか');
INSERT INTO answer_keys VALUES (10, 'さかて');
INSERT INTO answer_keys VALUES (6, 'すか');
INSERT INTO answer_keys VALUES (11, 'すかと');
INSERT INTO answer_keys VALUES (7, 'せか');
INSERT INTO answer_keys VALUES (12, 'せかま');
INSERT INTO answer_keys VALUES (8, 'そか');
INSERT INTO answer_keys VALUES (13, 'そかみ');
INSERT INTO answer_keys VALUES (15, 'めかか');
INSERT INTO assignments VALUES (1, 80000001, 2, 1799136000000, 1799136000000, 1799240400000, NULL, 0, 1799227200000);
INSERT INTO assignments VALUES (2, 80000002, 2, 1799136000000, 1799136000000, 1799240400000, NULL, 0, 1799227200000);
INSERT INTO assignments VALUES (3, 80000003, 1, 1799136000000, 1799136000000, 1799222400000, NULL, 1, 1799227200000);
INSERT INTO assignments VALUES (4, 80000010, 1, 1799136000000, 1799136000000, 1799222400000, NULL, 0, 1799227200000);
INSERT INTO assignments VALUES (5, 80000012, 1, 1799136000000, 1799136000000, 1799222400000, NULL, 0, 1799227200000);
INSERT INTO assignments VALUES (6, 80000009, 0, 1799136000000, NULL, NULL, NULL, 0, 1799227200000);
INSERT INTO assignments VALUES (7, 80000019, 0, 1799136000000, NULL, NULL, NULL, 0, 1799227200000);
INSERT INTO assignments VALUES (9, 80000014, 1, 1799136000000, 1799136000000, 1799222400000, NULL, 0, 1799227200000);
INSERT INTO assignments VALUES (10, 80000016, 1, 1799136000000, 1799136000000, 1799222400000, NULL, 0, 1799227200000);
INSERT INTO assignments VALUES (11, 80000020, 0, 1799136000000, NULL, NULL, NULL, 0, 1799227200000);
INSERT INTO assignments VALUES (15, 80000004, 1, 1799136000000, 1799136000000, 1799222400000, NULL, 0, 1799227200000);
INSERT INTO statistics VALUES (1, 80000005, 1, 0, 1, 1, 0, 1, 1799227200000);
INSERT INTO statistics VALUES (2, 80000006, 1, 0, 1, 1, 0, 1, 1799227200000);
INSERT INTO statistics VALUES (3, 80000007, 0, 0, 0, 0, 0, 0, 1799227200000);
INSERT INTO statistics VALUES (4, 80000011, 0, 0, 0, 0, 0, 0, 1799227200000);
INSERT INTO statistics VALUES (5, 80000013, 0, 0, 0, 0, 0, 0, 1799227200000);
INSERT INTO statistics VALUES (9, 80000015, 0, 0, 0, 0, 0, 0, 1799227200000);
INSERT INTO statistics VALUES (10, 80000017, 0, 0, 0, 0, 0, 0, 1799227200000);
INSERT INTO statistics VALUES (15, 80000018, 0, 0, 0, 0, 0, 0, 1799227200000);
INSERT INTO materials VALUES (4, 80000008, '["synced"]', '', '');
INSERT INTO progressions VALUES (80000000, 1, 1799227200000, NULL, NULL, NULL);
INSERT INTO srs_systems VALUES (1, '[0,14400000,28800000,82800000,169200000,601200000,1206000000,2588400000,10364400000,0]');
INSERT INTO srs_systems VALUES (2, '[0,7200000,14400000,28800000,82800000,601200000,1206000000,2588400000,10364400000,0]');
INSERT INTO outbox VALUES (4, 'lesson', 6, 1799227200000, '{"kind":"lesson","ticket":{"assignmentId":80000009,"stage":0,"unlockedAt":1799136000000,"availableAt":null,"reviews":0,"updatedAt":1799227200000}}', 0, 1, 0);
INSERT INTO outbox VALUES (5, 'material', 4, 1799227200000, '{"kind":"material","edit":{"change":"add-synonym","text":"unsent"}}', 0, 0, 0);
INSERT INTO outbox VALUES (6, 'material', 9, 1799227200000, '{"kind":"material","edit":{"change":"set-note","facet":"reading","text":"It’s an unsent note"}}', 0, 0, 0);
INSERT INTO outbox VALUES (7, 'review', 5, 1799227200000, '{"kind":"review","ticket":{"assignmentId":80000012,"stage":1,"unlockedAt":1799136000000,"availableAt":1799222400000,"reviews":0,"updatedAt":1799227200000},"wrongMeaning":1,"wrongReading":0}', 0, 0, 0);
INSERT INTO outbox VALUES (8, 'review', 4, 1799227200000, '{"kind":"review","ticket":{"assignmentId":80000010,"stage":1,"unlockedAt":1799136000000,"availableAt":1799222400000,"reviews":0,"updatedAt":1799227200000},"wrongMeaning":0,"wrongReading":1}', 0, 0, 0);
INSERT INTO outbox VALUES (9, 'review', 15, 1799227200000, '{"kind":"review","ticket":{"assignmentId":80000004,"stage":1,"unlockedAt":1799136000000,"availableAt":1799222400000,"reviews":0,"updatedAt":1799227200000},"wrongMeaning":0,"wrongReading":0}', 1, 0, 0);
INSERT INTO receipts VALUES (1, 'review', 2, 1799227200000, '{"kind":"review","ticket":{"assignmentId":80000002,"stage":1,"unlockedAt":1799136000000,"availableAt":1799222400000,"reviews":0,"updatedAt":1799227200000},"wrongMeaning":0,"wrongReading":0}', 1799227200000, 'recorded', '{"status":"recorded","cause":"elsewhere","stage":2}', 0);
INSERT INTO receipts VALUES (2, 'review', 3, 1799227200000, '{"kind":"review","ticket":{"assignmentId":80000003,"stage":1,"unlockedAt":1799136000000,"availableAt":1799222400000,"reviews":0,"updatedAt":1799227200000},"wrongMeaning":0,"wrongReading":0}', 1799227200000, 'refused', '{"status":"refused","cause":"retired"}', 0);
INSERT INTO receipts VALUES (3, 'review', 1, 1799227200000, '{"kind":"review","ticket":{"assignmentId":80000001,"stage":1,"unlockedAt":1799136000000,"availableAt":1799222400000,"reviews":0,"updatedAt":1799227200000},"wrongMeaning":0,"wrongReading":0}', 1799227200000, 'accepted', '{"status":"accepted","stage":2}', 0);
INSERT INTO session_plans VALUES ('lesson', '{"policy":{"purpose":"lesson","laterIds":[]},"cards":[{"subjectId":11,"questions":["reading","meaning"],"group":0,"ticket":{"assignmentId":80000020,"stage":0,"unlockedAt":1799136000000,"availableAt":null,"reviews":0,"updatedAt":1799227200000}},{"subjectId":7,"questions":["meaning","reading"],"group":0,"ticket":{"assignmentId":80000019,"stage":0,"unlockedAt":1799136000000,"availableAt":null,"reviews":0,"updatedAt":1799227200000}}],"backToBack":false,"width":10,"seed":1799227200000}');
INSERT INTO session_plans VALUES ('review', '{"policy":{"purpose":"review"},"cards":[{"subjectId":10,"questions":["reading","meaning"],"group":1,"ticket":{"assignmentId":80000016,"stage":1,"unlockedAt":1799136000000,"availableAt":1799222400000,"reviews":0,"updatedAt":1799227200000}},{"subjectId":5,"questions":["meaning","reading"],"group":1,"ticket":{"assignmentId":80000012,"stage":1,"unlockedAt":1799136000000,"availableAt":1799222400000,"reviews":0,"updatedAt":1799227200000}},{"subjectId":9,"questions":["reading","meaning"],"group":1,"ticket":{"assignmentId":80000014,"stage":1,"unlockedAt":1799136000000,"availableAt":1799222400000,"reviews":0,"updatedAt":1799227200000}},{"subjectId":15,"questions":["meaning"],"group":1,"ticket":{"assignmentId":80000004,"stage":1,"unlockedAt":1799136000000,"availableAt":1799222400000,"reviews":0,"updatedAt":1799227200000}},{"subjectId":4,"questions":["reading","meaning"],"group":1,"ticket":{"assignmentId":80000010,"stage":1,"unlockedAt":1799136000000,"availableAt":1799222400000,"reviews":0,"updatedAt":1799227200000}}],"backToBack":false,"width":10,"seed":1799227200000}');
INSERT INTO session_progress VALUES ('lesson', '{"drawn":2,"inPlay":[{"subjectId":7,"questions":["meaning","reading"],"group":0,"ticket":{"assignmentId":80000019,"stage":0,"unlockedAt":1799136000000,"availableAt":null,"reviews":0,"updatedAt":1799227200000},"misses":{},"answers":0},{"subjectId":11,"questions":["meaning"],"group":0,"ticket":{"assignmentId":80000020,"stage":0,"unlockedAt":1799136000000,"availableAt":null,"reviews":0,"updatedAt":1799227200000},"misses":{},"answers":1}],"skipped":[],"finished":[],"right":1,"wrong":0,"wrappingUp":false}');
INSERT INTO session_progress VALUES ('review', '{"drawn":5,"inPlay":[{"subjectId":10,"questions":["reading","meaning"],"group":1,"ticket":{"assignmentId":80000016,"stage":1,"unlockedAt":1799136000000,"availableAt":1799222400000,"reviews":0,"updatedAt":1799227200000},"misses":{"reading":1},"answers":1},{"subjectId":9,"questions":["reading","meaning"],"group":1,"ticket":{"assignmentId":80000014,"stage":1,"unlockedAt":1799136000000,"availableAt":1799222400000,"reviews":0,"updatedAt":1799227200000},"misses":{"reading":1},"answers":1}],"skipped":[],"finished":[{"subjectId":5,"missed":true},{"subjectId":4,"missed":true},{"subjectId":15,"missed":false}],"right":5,"wrong":4,"wrappingUp":false}');
INSERT INTO open_misses VALUES (9, 1799222400000, '{"reading":1}');
INSERT INTO open_misses VALUES (10, 1799222400000, '{"reading":1}');
INSERT INTO answers VALUES (1, 2, 1799227200000, 'review', 'meaning', 'correct', 'Amber Candle', NULL, 0, 'clean');
INSERT INTO answers VALUES (2, 3, 1799227200000, 'review', 'meaning', 'correct', 'Amber Dolphin', NULL, 0, 'clean');
INSERT INTO answers VALUES (3, 1, 1799227200000, 'review', 'meaning', 'correct', 'Amber Basket', NULL, 0, 'clean');
INSERT INTO answers VALUES (4, 6, 1799227200000, 'lesson', 'reading', 'correct', 'すか', NULL, 0, NULL);
INSERT INTO answers VALUES (5, 6, 1799227200000, 'lesson', 'meaning', 'correct', 'Amber Garden', NULL, 0, 'clean');
INSERT INTO answers VALUES (6, 11, 1799227200000, 'lesson', 'reading', 'correct', 'すかと', NULL, 0, NULL);
INSERT INTO answers VALUES (7, 10, 1799227200000, 'review', 'reading', 'wrong', 'ぬぺぬぺぬぺ', NULL, 0, NULL);
INSERT INTO answers VALUES (8, 5, 1799227200000, 'review', 'meaning', 'wrong', 'quizzical zebra', NULL, 0, NULL);
INSERT INTO answers VALUES (9, 9, 1799227200000, 'review', 'reading', 'wrong', 'ぬぺぬぺぬぺ', NULL, 0, NULL);
INSERT INTO answers VALUES (10, 4, 1799227200000, 'review', 'reading', 'wrong', 'ぬぺぬぺぬぺ', NULL, 0, NULL);
INSERT INTO answers VALUES (11, 5, 1799227200000, 'review', 'meaning', 'correct', 'Amber Feather', NULL, 0, NULL);
INSERT INTO answers VALUES (12, 4, 1799227200000, 'review', 'reading', 'correct', 'こか', NULL, 0, NULL);
INSERT INTO answers VALUES (13, 5, 1799227200000, 'review', 'reading', 'correct', 'さか', NULL, 0, 'missed');
INSERT INTO answers VALUES (14, 4, 1799227200000, 'review', 'meaning', 'correct', 'Amber Engine', NULL, 0, 'missed');
INSERT INTO answers VALUES (15, 15, 1799227200000, 'review', 'meaning', 'close', 'Broken Dolphi', NULL, 0, 'clean');
INSERT INTO study_slots VALUES (1799226900000, 8, 4, 6, 4, 1, 0);
DELETE FROM sqlite_sequence;
INSERT INTO sqlite_sequence VALUES ('outbox', 9);
INSERT INTO sqlite_sequence VALUES ('receipts', 3);
CREATE INDEX subjects_by_characters ON subjects (characters);
CREATE INDEX subjects_by_level ON subjects (level);
CREATE INDEX answer_keys_by_key ON answer_keys (key);
CREATE INDEX assignments_by_due_time ON assignments (available_at);
CREATE INDEX outbox_by_subject ON outbox (subject_id);
CREATE INDEX receipts_by_subject ON receipts (subject_id);
CREATE INDEX receipts_by_status ON receipts (status);
CREATE INDEX answers_by_subject ON answers (subject_id);
CREATE INDEX misses_by_time ON answers (at) WHERE verdict = 'wrong';
CREATE INDEX mix_ups ON answers (subject_id, mix_up_id) WHERE mix_up_id IS NOT NULL;
CREATE INDEX mix_ups_reversed ON answers (mix_up_id, subject_id) WHERE mix_up_id IS NOT NULL;
CREATE TRIGGER tally_new_answer AFTER INSERT ON answers
    WHEN NEW.purpose <> 'practice' BEGIN
      INSERT INTO study_slots VALUES (
        NEW.at - NEW.at % 900000,
        1 * (NEW.purpose = 'review') * (NEW.verdict <> 'wrong'),
        1 * (NEW.purpose = 'review') * (NEW.verdict = 'wrong'),
        1 * (NEW.purpose = 'review') * (NEW.finish IS NOT NULL),
        1 * (NEW.purpose = 'review') * (NEW.finish IS 'clean'),
        1 * (NEW.purpose = 'lesson') * (NEW.finish IS NOT NULL),
        1 * (NEW.purpose = 'review') * NEW.time_spent)
      ON CONFLICT (at) DO UPDATE SET
        right_answers = right_answers + excluded.right_answers,
        wrong_answers = wrong_answers + excluded.wrong_answers,
        finished_items = finished_items + excluded.finished_items,
        clean_items = clean_items + excluded.clean_items,
        lessons = lessons + excluded.lessons,
        time_spent = time_spent + excluded.time_spent;
    END;
CREATE TRIGGER tally_old_answer AFTER DELETE ON answers
    WHEN OLD.purpose <> 'practice' BEGIN
      INSERT INTO study_slots VALUES (
        OLD.at - OLD.at % 900000,
        -1 * (OLD.purpose = 'review') * (OLD.verdict <> 'wrong'),
        -1 * (OLD.purpose = 'review') * (OLD.verdict = 'wrong'),
        -1 * (OLD.purpose = 'review') * (OLD.finish IS NOT NULL),
        -1 * (OLD.purpose = 'review') * (OLD.finish IS 'clean'),
        -1 * (OLD.purpose = 'lesson') * (OLD.finish IS NOT NULL),
        -1 * (OLD.purpose = 'review') * OLD.time_spent)
      ON CONFLICT (at) DO UPDATE SET
        right_answers = right_answers + excluded.right_answers,
        wrong_answers = wrong_answers + excluded.wrong_answers,
        finished_items = finished_items + excluded.finished_items,
        clean_items = clean_items + excluded.clean_items,
        lessons = lessons + excluded.lessons,
        time_spent = time_spent + excluded.time_spent;
    END;
PRAGMA user_version = 2;
