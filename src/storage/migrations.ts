/**
 * Each entry takes the database from one version to the next, in one transaction. A released entry
 * is never edited, and neither is the shape of the JSON that a column holds: add an entry.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID`,
    `CREATE TABLE sync_state (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID`,
    `CREATE TABLE learner (
      id TEXT PRIMARY KEY, username TEXT NOT NULL, level INTEGER NOT NULL,
      max_level_granted INTEGER NOT NULL, vacation_started_at INTEGER)`,

    // Kept narrow, with the bulk in two other tables, so that counting reads few pages.
    `CREATE TABLE subjects (
      id INTEGER PRIMARY KEY, type TEXT NOT NULL, level INTEGER NOT NULL,
      lesson_position INTEGER NOT NULL, srs_system_id INTEGER NOT NULL, hidden INTEGER NOT NULL,
      characters TEXT, image_url TEXT, meaning TEXT NOT NULL, reading TEXT)`,
    `CREATE INDEX subjects_by_characters ON subjects (characters)`,
    `CREATE INDEX subjects_by_level ON subjects (level)`,
    `CREATE TABLE subject_cores (id INTEGER PRIMARY KEY, json TEXT NOT NULL)`,
    `CREATE TABLE subject_texts (id INTEGER PRIMARY KEY, json TEXT NOT NULL)`,
    `CREATE TABLE search_entries (id INTEGER PRIMARY KEY, entry TEXT NOT NULL)`,
    `CREATE TABLE answer_keys (id INTEGER NOT NULL, key TEXT NOT NULL, PRIMARY KEY (id, key)) WITHOUT ROWID`,
    `CREATE INDEX answer_keys_by_key ON answer_keys (key)`,

    `CREATE TABLE assignments (
      subject_id INTEGER PRIMARY KEY, id INTEGER NOT NULL, stage INTEGER NOT NULL,
      unlocked_at INTEGER, started_at INTEGER, available_at INTEGER, passed_at INTEGER,
      hidden INTEGER NOT NULL)`,
    `CREATE INDEX assignments_by_due_time ON assignments (available_at)`,
    `CREATE TABLE statistics (
      subject_id INTEGER PRIMARY KEY, id INTEGER NOT NULL,
      meaning_right INTEGER NOT NULL, meaning_wrong INTEGER NOT NULL, meaning_streak INTEGER NOT NULL,
      reading_right INTEGER NOT NULL, reading_wrong INTEGER NOT NULL, reading_streak INTEGER NOT NULL,
      updated_at INTEGER NOT NULL)`,
    `CREATE TABLE materials (
      subject_id INTEGER PRIMARY KEY, id INTEGER NOT NULL, synonyms TEXT NOT NULL,
      meaning_note TEXT NOT NULL, reading_note TEXT NOT NULL)`,
    `CREATE TABLE progressions (
      id INTEGER PRIMARY KEY, level INTEGER NOT NULL, unlocked_at INTEGER, started_at INTEGER,
      passed_at INTEGER, abandoned_at INTEGER)`,
    `CREATE TABLE resets (id INTEGER PRIMARY KEY, target_level INTEGER NOT NULL, confirmed_at INTEGER)`,
    `CREATE TABLE srs_systems (id INTEGER PRIMARY KEY, intervals TEXT NOT NULL)`,

    `CREATE TABLE outbox (
      id INTEGER PRIMARY KEY AUTOINCREMENT, kind TEXT NOT NULL, subject_id INTEGER NOT NULL,
      done_at INTEGER NOT NULL, work TEXT NOT NULL, held INTEGER NOT NULL,
      attempts INTEGER NOT NULL DEFAULT 0, refusals INTEGER NOT NULL DEFAULT 0)`,
    `CREATE INDEX outbox_by_subject ON outbox (subject_id)`,
    `CREATE TABLE receipts (
      id INTEGER PRIMARY KEY AUTOINCREMENT, kind TEXT NOT NULL, subject_id INTEGER NOT NULL,
      done_at INTEGER NOT NULL, work TEXT NOT NULL, settled_at INTEGER NOT NULL,
      status TEXT NOT NULL, outcome TEXT NOT NULL, seen INTEGER NOT NULL DEFAULT 0)`,
    `CREATE INDEX receipts_by_subject ON receipts (subject_id)`,
    `CREATE INDEX receipts_by_status ON receipts (status)`,

    `CREATE TABLE session_plans (purpose TEXT PRIMARY KEY, json TEXT NOT NULL)`,
    `CREATE TABLE session_progress (purpose TEXT PRIMARY KEY, json TEXT NOT NULL)`,
    `CREATE TABLE open_misses (subject_id INTEGER PRIMARY KEY, available_at INTEGER, misses TEXT NOT NULL)`,

    `CREATE TABLE answers (
      id INTEGER PRIMARY KEY, subject_id INTEGER NOT NULL, at INTEGER NOT NULL,
      purpose TEXT NOT NULL, question TEXT NOT NULL, verdict TEXT NOT NULL, typed TEXT NOT NULL,
      mix_up_id INTEGER, time_spent INTEGER NOT NULL, finish TEXT)`,
    `CREATE INDEX answers_by_subject ON answers (subject_id)`,
    `CREATE INDEX misses_by_time ON answers (at) WHERE verdict = 'wrong'`,
    `CREATE INDEX mix_ups ON answers (subject_id, mix_up_id) WHERE mix_up_id IS NOT NULL`,
    `CREATE INDEX mix_ups_reversed ON answers (mix_up_id, subject_id) WHERE mix_up_id IS NOT NULL`,
    // A running total of `answers`, so that nothing on Dashboard grows with the history.
    `CREATE TABLE study_slots (
      at INTEGER PRIMARY KEY, right_answers INTEGER NOT NULL, wrong_answers INTEGER NOT NULL,
      finished_items INTEGER NOT NULL, clean_items INTEGER NOT NULL, lessons INTEGER NOT NULL,
      time_spent INTEGER NOT NULL)`,
    tally('INSERT', 'NEW', 1),
    tally('DELETE', 'OLD', -1),
  ],
  [`ALTER TABLE assignments ADD COLUMN updated_at INTEGER`],
];

function tally(event: string, row: string, sign: number): string {
  const review = `${sign} * (${row}.purpose = 'review')`;
  return `CREATE TRIGGER tally_${row.toLowerCase()}_answer AFTER ${event} ON answers
    WHEN ${row}.purpose <> 'practice' BEGIN
      INSERT INTO study_slots VALUES (
        ${row}.at - ${row}.at % 900000,
        ${review} * (${row}.verdict <> 'wrong'),
        ${review} * (${row}.verdict = 'wrong'),
        ${review} * (${row}.finish IS NOT NULL),
        ${review} * (${row}.finish IS 'clean'),
        ${sign} * (${row}.purpose = 'lesson') * (${row}.finish IS NOT NULL),
        ${review} * ${row}.time_spent)
      ON CONFLICT (at) DO UPDATE SET
        right_answers = right_answers + excluded.right_answers,
        wrong_answers = wrong_answers + excluded.wrong_answers,
        finished_items = finished_items + excluded.finished_items,
        clean_items = clean_items + excluded.clean_items,
        lessons = lessons + excluded.lessons,
        time_spent = time_spent + excluded.time_spent;
    END`;
}
