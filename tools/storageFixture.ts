// Writes what this checkout's app stores for a learner with work under way, and the service's side
// of it, for src/storage/released.test.ts. Run it once at each release that changes storage:
//   npx tsx tools/storageFixture.ts
import initSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { mkdirSync, writeFileSync } from 'node:fs';
import { addSynonym, setNote } from '../src/state/jottings';
import { startLessonQuiz, startReviews } from '../src/state/sessions';
import { MIGRATIONS } from '../src/storage/migrations';
import { readSubjects } from '../src/storage/subjects';
import { smallCourse } from '../stand-in/smallCourse';
import { answer, finishSession, moveOn, onScreen } from '../testing/studying';
import { createWorld, type World } from '../testing/world';

const FOLDER = 'testing/generated';

/** Leaves a receipt of each kind: 1 is accepted, 2 was done elsewhere, and 3 is refused. */
async function settleSome(world: World) {
  world.account.arrange({ due: [1, 2, 3], clearOthers: true });
  world.account.setSynonyms(4, ['synced']);
  const app = await world.connect();
  await app.settings.change({
    theme: 'dark',
    defaultSort: 'level',
    quietHours: { from: 22, until: 7 },
  });
  await startReviews(app);
  world.account.review(2);
  world.standIn.editSubject(3, { hidden_at: new Date(world.clock.now()).toISOString() });
  await finishSession(app);
  await world.sync();
}

/** Leaves unsent work of each kind, a result that is held, and both kinds of session half done. */
async function studyOffline(world: World) {
  const { app } = world;
  world.account.arrange({ due: [4, 5, 9, 10, 15], lessons: [6, 7, 11] });
  await world.sync();
  world.online = false;

  await startLessonQuiz(app, [6], [7, 11]);
  await finishSession(app);
  await startLessonQuiz(app, [7, 11], []);
  await answer(app);
  await app.quiz.leave();
  for (const subject of await readSubjects(app.storage, [4]))
    await addSynonym(app, subject, 'unsent');
  await setNote(app, 9, 'reading', 'It’s an unsent note');

  await startReviews(app);
  for (const missed = new Set<number>(); ; await moveOn(app)) {
    const prompt = onScreen(app);
    if (!prompt) throw new Error('The session ended too soon.');
    const { subjectId, turn, right } = prompt;
    if (subjectId === 15) {
      if (missed.size === 4) return app.quiz.submit(turn, right.slice(0, -1));
      await app.quiz.skip(turn);
    } else if (!missed.has(subjectId)) {
      missed.add(subjectId);
      await answer(app, 'wrong');
    } else if (subjectId <= 5) await answer(app);
    else await app.quiz.skip(turn);
  }
}

/** Tables, then their rows, then indexes and triggers, so that loading it fires no trigger. */
function dump(connection: Database): string {
  const values = (sql: string) => connection.selectValues(sql).map(String);
  const schema = (condition: string) => `FROM sqlite_schema WHERE sql NOT NULL AND ${condition}`;
  const rows = values(
    `SELECT name ${schema(`type = 'table'`)} ORDER BY name = 'sqlite_sequence'`,
  ).flatMap(table => {
    const cells = values(`SELECT 'quote(' || name || ')' FROM pragma_table_info('${table}')`);
    const inserts = values(`SELECT concat_ws(', ', ${cells.join(', ')}) FROM ${table}`).map(
      row => `INSERT INTO ${table} VALUES (${row})`,
    );
    return table === 'sqlite_sequence' ? [`DELETE FROM ${table}`, ...inserts] : inserts;
  });
  const statements = [
    ...values(`SELECT sql ${schema(`type = 'table' AND name <> 'sqlite_sequence'`)}`),
    ...rows,
    ...values(`SELECT sql ${schema(`type <> 'table'`)}`),
    `PRAGMA user_version = ${MIGRATIONS.length}`,
  ];
  return statements.map(statement => `${statement};\n`).join('');
}

async function main() {
  Object.assign(globalThis, { sqlite3: await initSqlite() });
  const world = createWorld({ subjects: smallCourse({ levels: 1 }) });
  await settleSome(world);
  await studyOffline(world);
  await world.clock.idle();
  world.kill();

  const name = `${FOLDER}/storage-${MIGRATIONS.length}`;
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(`${name}.sql`, dump(world.connection));
  writeFileSync(`${name}.account.json`, `${JSON.stringify(world.account.snapshot())}\n`);
}

void main();
