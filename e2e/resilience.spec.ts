import { connect, savedForOffline, tab } from './support/actions';
import { violationsOn } from './support/axe';
import { expect, test } from './support/fixtures';
import { button, quizOn, shown } from './support/quiz';

test('a page killed mid-session resumes, offline, with every answer kept', async ({
  page,
  context,
  standIn,
  account,
  network,
}) => {
  account.arrange({ due: [1, 2, 3], clearOthers: true });
  await connect(page, account);
  await button(page, 'Start reviews').click();
  await savedForOffline(page);
  await network.goOffline();
  const before = quizOn(page, standIn);
  const finished = await before.answer();
  await before.next();
  const missed = await before.answer('wrong');
  await before.next();
  const crashed = page.waitForEvent('crash');
  (await context.newCDPSession(page)).send('Page.crash').catch(() => {});
  await crashed;
  await page.close();

  const again = await context.newPage();
  await again.goto('/');
  await expect(shown(again, '1 result waiting to upload')).toBeVisible();
  await button(again, /^Resume/).click();
  await expect(shown(again, '50% correct · 2 left')).toBeVisible();
  await quizOn(again, standIn).finish();
  await expect(again.getByTestId(`subject-${finished.id}`).filter({ visible: true })).toContainText(
    'Waiting to upload',
  );

  await network.goOnline();
  await expect(again.getByTestId(`subject-${finished.id}`).filter({ visible: true })).toContainText(
    'Apprentice 2',
    { timeout: 60_000 },
  );
  await expect.poll(() => account.ledger().length).toBe(3);
  expect(account.ledger().filter((entry: any) => entry.wrongMeaning > 0)).toMatchObject([
    { subjectId: missed.id, wrongMeaning: 1 },
  ]);
});

test('a second tab waits, and can take over', async ({ page, context, account }) => {
  await connect(page, account);
  await expect(shown(page, 'Level 1')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await button(second, 'Use here').click();
  await expect(shown(second, 'Level 1')).toBeVisible();
  await expect(button(page, 'Use here')).toBeVisible();
  expect(await violationsOn(page)).toEqual([]);
});

test('a database that will not open is kept, and opens whole later', async ({
  page,
  context,
  standIn,
  account,
  network,
}) => {
  account.arrange({ due: [1, 2], clearOthers: true });
  await connect(page, account);
  await button(page, 'Start reviews').click();
  network.intercept(() => null);
  const quiz = quizOn(page, standIn);
  await quiz.answer();
  await quiz.next();

  // A page of the same origin, without the app, holds the database's files.
  await page.goto(
    await page
      .locator('script[src]')
      .first()
      .evaluate((tag: any) => tag.src),
  );
  await expect(() =>
    page.evaluate(async () => {
      const held = ((window as any).held ??= []);
      const hold = async (entry: any) => {
        if (entry.kind === 'file') held.push(await entry.createWritable());
        else for await (const inner of entry.values()) await hold(inner);
      };
      await hold(await navigator.storage.getDirectory());
    }),
  ).toPass();

  const again = await context.newPage();
  await again.goto('/');
  await expect(shown(again, 'Your saved data can’t be opened')).toBeVisible();
  expect(await violationsOn(again)).toEqual([]);

  await page.evaluate(() => Promise.all((window as any).held.map((file: any) => file.abort())));
  await button(again, 'Try again').click();
  await expect(shown(again, '1 result waiting to upload')).toBeVisible();
});

test('an image-only radical is shown offline, though its host allows no reading', async ({
  page,
  standIn,
  account,
  network,
}) => {
  const IMAGE_RADICAL = 18;
  account.arrange({ due: [IMAGE_RADICAL], clearOthers: true });
  await connect(page, account);
  await savedForOffline(page);
  await button(page, 'Start reviews').click();
  const image = quizOn(page, standIn).card.locator('img');
  await expect(image).toHaveJSProperty('complete', true);

  await network.goOffline();
  await page.reload();
  await button(page, 'Start reviews').click();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.getByRole('img', { name: 'Radical image', exact: true })).toBeVisible();
    await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  }
});

test('a screen that throws offers a way back, and another try', async ({ page, account }) => {
  await connect(page, account);
  await expect(shown(page, /^Synced /)).toBeVisible();
  await tab(page, 'Settings');
  // The list of uploads is the one read that asks for unsent work in this way.
  await page.evaluate(() => {
    const { postMessage } = MessagePort.prototype;
    MessagePort.prototype.postMessage = function (this: MessagePort, ...args: any) {
      if (JSON.stringify(args[0]).includes('NULL AS outcome')) throw new Error('Read failed');
      postMessage.apply(this, args);
    };
    (window as any).mend = () => (MessagePort.prototype.postMessage = postMessage);
  });
  const broken = shown(page, 'This screen couldn’t be shown');

  await button(page, /^Sync status/).click();
  await expect(broken).toBeVisible();
  expect(await violationsOn(page)).toEqual([]);
  await button(page, 'Back').click();
  await button(page, /^Sync status/).click();
  await expect(broken).toBeVisible();

  await page.evaluate(() => (window as any).mend());
  await button(page, 'Try again').click();
  await expect(button(page, 'Sync now')).toBeVisible();
});
