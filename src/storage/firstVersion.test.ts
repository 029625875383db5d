import { createWorld } from '../../testing/world';
import { HOUR } from '../domain/time';
import { MIGRATIONS } from './migrations';
import { readDue } from './schedule';

const UNSENT = 1;
const DUE = 2;

test('a database of the first version opens whole, and its unsent work is sent once', async () => {
  const world = createWorld();
  const { account, clock, connection } = world;
  account.arrange({ due: [UNSENT, DUE], clearOthers: true });
  const put = (table: string, ...cells: unknown[]) =>
    connection.exec({
      sql: `INSERT INTO ${table} VALUES (${cells.map(() => '?')})`,
      bind: cells as any,
    });
  const ticketOf = (subjectId: number) => {
    const { id, data } = account.assignment(subjectId)!;
    const unlockedAt = Date.parse(data.unlocked_at!);
    const availableAt = Date.parse(data.available_at!);
    return { assignmentId: id, stage: 1, unlockedAt, availableAt, reviews: 0 };
  };

  connection.exec([...MIGRATIONS[0]!, 'PRAGMA user_version = 1'].join(';'));
  put('learner', account.id, 'sample-learner', 1, 60, null);
  for (const id of [UNSENT, DUE]) {
    const { assignmentId, unlockedAt, availableAt } = ticketOf(id);
    put('subjects', id, 'radical', 1, id, 2, 0, '一', null, 'Line', null);
    put('assignments', id, assignmentId, 1, unlockedAt, unlockedAt, availableAt, null, 0);
  }
  const work = { kind: 'review', ticket: ticketOf(UNSENT), wrongMeaning: 1, wrongReading: 0 };
  put('outbox', 1, 'review', UNSENT, clock.now(), JSON.stringify(work), 0, 1, 0);

  world.token = account.token;
  world.online = false;
  const { storage } = await world.launch();
  expect(await readDue(storage, clock.now())).toMatchObject([{ ticket: ticketOf(DUE) }]);

  // The old ticket is still enough to tell a vacation from a review.
  account.startVacation();
  clock.jump(HOUR);
  account.endVacation();
  world.online = true;
  await world.sync();
  expect(account.ledger()).toMatchObject([{ subjectId: UNSENT, wrongMeaning: 1 }]);
});
