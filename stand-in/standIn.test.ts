import { smallCourse } from './smallCourse';
import { createStandIn, type StandInOptions } from './standIn';

const HOUR = 3_600_000;
const START = Date.parse('2025-06-09T07:33:27.346Z');
// Level 1 of the small course. Each later level's ids are 15 higher.
const [RADICAL, KANJI, WORD, KANA] = [1, 4, 9, 15];
const LEVEL_3_KANJI = 34;

function setUp(options: Partial<StandInOptions> = {}, accountOptions = {}) {
  const clock = { now: START };
  const subjects = smallCourse({ levels: 5 });
  const standIn = createStandIn({ subjects, now: () => clock.now, ...options });
  const account = standIn.createAccount(accountOptions);
  async function call(
    path: string,
    { method = 'GET', body, token = account.token, headers }: any = {},
  ) {
    const response = await standIn.fetch(path.startsWith('/') ? standIn.apiUrl + path : path, {
      method,
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      text,
      json: text && JSON.parse(text),
    };
  }
  const get = async (path: string) => (await call(path)).json;
  const subjectIds = async (path: string) =>
    (await get(path)).data.map((row: any) => row.data.subject_id ?? row.id);
  const review = (subject_id: number, fields = {}, token?: string) =>
    call('/reviews', {
      method: 'POST',
      token,
      body: {
        review: {
          subject_id,
          incorrect_meaning_answers: 0,
          incorrect_reading_answers: 0,
          ...fields,
        },
      },
    });
  const start = (subjectId: number, body?: object, token?: string) =>
    call(`/assignments/${account.assignment(subjectId)!.id}/start`, { method: 'PUT', body, token });
  const pass = (...ids: number[]) => {
    account.arrange({ items: ids.map(subjectId => ({ subjectId, stage: 4 })) });
    for (const id of ids) account.review(id);
  };
  return { clock, standIn, account, call, get, subjectIds, review, start, pass };
}

const iso = (ms: number) => new Date(ms).toISOString();

describe('envelopes and paging', () => {
  it('serves the user without a top-level id, and with six-digit timestamps', async () => {
    const { get, account } = setUp();
    const user = await get('/user');
    expect(Object.keys(user)).toEqual(['object', 'url', 'data_updated_at', 'data']);
    expect(user.data).toMatchObject({
      id: account.id,
      level: 1,
      started_at: '2025-06-09T07:33:27.346000Z',
    });
  });

  it('pages by id, keeps the filters, and describes the whole match on every page', async () => {
    const { get } = setUp({ pageSize: 4 });
    const first = await get('/subjects?levels=1,2&types=radical');
    expect(first.pages.next_url).toBe(
      'http://127.0.0.1:4180/v2/subjects?levels=1%2C2&types=radical&page_after_id=16',
    );
    const last = await get(first.pages.next_url);
    expect([first, last].map(page => page.data.map((row: any) => row.id))).toEqual([
      [1, 2, 3, 16],
      [17, 18],
    ]);
    expect([first.total_count, last.total_count]).toEqual([6, 6]);
    expect([first.pages.previous_url, last.pages.next_url]).toEqual([null, null]);
    expect((await get(last.pages.previous_url)).data).toEqual(first.data);
    expect((await get('/subjects?page_after_id=999')).data).toEqual([]);
  });

  it.each([
    ['subjects', 1000],
    ['reviews', 1000],
    ['assignments', 500],
    ['resets', 500],
  ])('holds %s at %i a page', async (path, size) => {
    expect((await setUp().get(`/${path}`)).pages.per_page).toBe(size);
  });

  it('loses no change to updated_after while the clock stands still', async () => {
    const { get, account } = setUp({ rateLimit: Infinity });
    let cursor = (await get('/study_materials')).data_updated_at;
    expect(cursor).toBeNull();
    for (let edit = 0; edit < 1100; edit++) {
      account.setSynonyms(1 + (edit % 3), [`synonym ${edit}`]);
      const page = await get(`/study_materials${cursor ? `?updated_after=${cursor}` : ''}`);
      expect(page.data.map((row: any) => row.data.meaning_synonyms)).toEqual([[`synonym ${edit}`]]);
      cursor = page.data_updated_at;
    }
    expect(cursor).toMatch(/^2025-06-09T07:33:27\.347\d{3}Z$/);
  });

  it('answers 304 until something changes, and prefers the ETag to the date', async () => {
    const { call, account } = setUp();
    const { headers } = await call('/assignments');
    const byTag = { 'If-None-Match': headers.get('ETag') };
    const byDate = { 'If-Modified-Since': headers.get('Last-Modified') };
    const unchanged = await call('/assignments', { headers: byTag });
    expect(unchanged).toMatchObject({ status: 304, text: '' });
    expect(unchanged.headers.get('RateLimit-Remaining')).toBe('58');
    account.startLesson(RADICAL);
    expect((await call('/assignments', { headers: byDate })).status).toBe(304);
    expect((await call('/assignments', { headers: { ...byTag, ...byDate } })).status).toBe(200);
  });

  it.each([
    ['srs_stages=3,9', [KANJI, WORD]],
    ['subject_types=kana_vocabulary', [KANA]],
    ['subject_ids=4,999', [KANJI]],
    ['levels=2', []],
    ['burned=true', [WORD]],
    ['started=true', [RADICAL, KANJI, WORD]],
    ['unlocked=false', [2]],
    ['hidden=true', []],
    ['available_after=2025-06-09T09:00:00Z', [KANJI]],
    ['available_before=2025-06-09T15:00:00%2B09:00', [RADICAL]],
    ['immediately_available_for_lessons', [3, KANA]],
    ['immediately_available_for_review', [RADICAL]],
    ['in_review', [RADICAL, KANJI]],
  ])('filters assignments by %s', async (query, expected) => {
    const { account, subjectIds } = setUp();
    account.arrange({
      due: [RADICAL],
      items: [
        { subjectId: 2, stage: 'locked' },
        { subjectId: KANJI, stage: 3, availableAt: Date.parse('2025-06-09T09:00Z') },
        { subjectId: WORD, stage: 9 },
      ],
    });
    expect(await subjectIds(`/assignments?${query}`)).toEqual(expected);
  });
});

describe('refusals', () => {
  it.each([
    ['/nowhere', 404],
    ['/subjects/999', 404],
    ['/reviews/0', 404],
    ['/subjects?updated_after=yesterday', 422],
    ['/subjects?hidden=maybe', 422],
    ['/subjects?page_after_id=x', 422],
  ])('answers %s with %i', async (path, code) => {
    expect(await setUp().call(path)).toMatchObject({ status: code, json: { code } });
  });

  it('turns away a revoked token and a hibernating account', async () => {
    const { account, call } = setUp();
    const token = account.issueToken();
    account.revokeToken();
    account.setHibernating(true);
    expect((await call('/user')).json).toEqual({ error: 'Unauthorized. Nice try.', code: 401 });
    expect((await call('/user', { token })).json).toEqual({
      error: 'The user is hibernating',
      code: 403,
    });
  });

  it.each([401, 403] as const)('can answer a missing permission with %i', async status => {
    const { account, call, review, start } = setUp({ missingPermissionStatus: status });
    account.arrange({ due: [KANJI] });
    const token = account.issueToken(['assignments:start']);
    expect((await call('/user', { token })).status).toBe(200);
    expect((await start(RADICAL, undefined, token)).status).toBe(200);
    expect((await review(KANJI, {}, token)).json).toEqual({
      error: expect.stringContaining('does not grant permission'),
      code: status,
    });
  });

  it('allows 60 requests in a calendar minute, shared by the tokens of one account', async () => {
    const { account, standIn, call, clock } = setUp();
    account.spendRateLimit(59);
    expect((await call('/user')).status).toBe(200);
    const refused = await call('/user', { token: account.issueToken() });
    expect(refused.json).toEqual({ error: 'Rate Limit Exceeded', code: 429 });
    expect(Object.fromEntries(refused.headers)).toMatchObject({
      date: 'Mon, 09 Jun 2025 07:33:27 GMT',
      'ratelimit-limit': '60',
      'ratelimit-remaining': '0',
      'ratelimit-reset': String(Date.parse('2025-06-09T07:34Z') / 1000),
    });
    expect((await call('/user', { token: standIn.createAccount().token })).status).toBe(200);
    clock.now = Date.parse('2025-06-09T07:34Z');
    expect((await call('/user')).headers.get('RateLimit-Remaining')).toBe('59');
  });

  it('has no other origin on its network, and honours an abort', async () => {
    const { standIn } = setUp();
    await expect(standIn.fetch('http://127.0.0.1:1/v2/user')).rejects.toThrow('does not serve');
    await expect(
      standIn.fetch(standIn.apiUrl, { signal: AbortSignal.abort() }),
    ).rejects.toMatchObject({ name: 'AbortError' });
  });
});

describe('lessons', () => {
  it('makes a lesson at 07:33 due at 11:00, once only, and opens its statistics', async () => {
    const { account, start } = setUp();
    account.arrange({ lessons: [LEVEL_3_KANJI] });
    expect((await start(LEVEL_3_KANJI)).json.data).toMatchObject({
      srs_stage: 1,
      available_at: '2025-06-09T11:00:00.000000Z',
    });
    expect(account.statistic(LEVEL_3_KANJI)!.data).toMatchObject({
      meaning_correct: 0,
      percentage_correct: 100,
    });
    expect((await start(LEVEL_3_KANJI)).status).toBe(422);
  });

  it('counts from started_at, wrapped or not, between the unlock and now', async () => {
    const { clock, start } = setUp();
    clock.now += 5 * HOUR;
    expect((await start(1, { started_at: iso(START - 1) })).status).toBe(422);
    expect((await start(1, { started_at: iso(clock.now + 1) })).status).toBe(422);
    const bare = await start(1, { started_at: '2025-06-09T08:10:00Z' });
    const wrapped = await start(2, { assignment: { started_at: '2025-06-09T08:10:00Z' } });
    for (const { json } of [bare, wrapped])
      expect(json.data.available_at).toBe('2025-06-09T10:00:00.000000Z');
  });

  it('refuses a subject that was moved above the learner', async () => {
    const { standIn, account, start } = setUp();
    standIn.editSubject(RADICAL, { level: 2 });
    expect((await start(RADICAL)).status).toBe(422);
    expect(account.lessonSubjectIds()).not.toContain(RADICAL);
  });
});

describe('reviews', () => {
  it.each([
    [4, 0, 0, 5],
    [4, 1, 0, 3],
    [4, 1, 1, 3],
    [6, 2, 1, 2],
    [5, 0, 1, 3],
    [2, 9, 0, 1],
    [8, 0, 0, 9],
  ])('moves stage %i with %i and %i mistakes to %i', async (stage, meaning, reading, ending) => {
    const { account, review } = setUp();
    account.arrange({ items: [{ subjectId: KANJI, stage }] });
    const { status, json } = await review(KANJI, {
      incorrect_meaning_answers: meaning,
      incorrect_reading_answers: reading,
    });
    expect([status, json.id, json.data.starting_srs_stage, json.data.ending_srs_stage]).toEqual([
      201,
      0,
      stage,
      ending,
    ]);
    expect(json.resources_updated).toEqual({
      assignment: account.assignment(KANJI),
      review_statistic: account.statistic(KANJI),
    });
  });

  it.each([
    [KANJI, 2, [2, 4, 8, 23, 167, 335, 719, 2879]],
    [LEVEL_3_KANJI, 1, [4, 8, 23, 47, 167, 335, 719, 2879]],
  ])('burns subject %i by the published waits of system %i', async (id, system, hours) => {
    const { account, clock, get } = setUp();
    clock.now = Date.parse('2025-06-10T00:00Z');
    account.arrange({ lessons: [id] });
    account.startLesson(id);
    for (const wait of hours) {
      clock.now += wait * HOUR - 1;
      expect(() => account.review(id)).toThrow();
      clock.now += 1;
      account.review(id);
    }
    expect(account.assignment(id)!.data).toMatchObject({ srs_stage: 9, available_at: null });
    const { stages } = (await get(`/spaced_repetition_systems/${system}`)).data;
    expect(stages.map((stage: any) => stage.interval)).toEqual([
      null,
      ...hours.map(wait => wait * 3600),
      null,
    ]);
    expect(account.resurrect(id).data).toMatchObject({
      srs_stage: 1,
      burned_at: expect.any(String),
    });
  });

  it.each([
    { incorrect_meaning_answers: -1 },
    { incorrect_meaning_answers: 0.5 },
    { incorrect_reading_answers: undefined },
    { incorrect_reading_answers: 1 },
    { subject_id: undefined },
    { created_at: 'noon' },
    { created_at: iso(START + 1) },
    { created_at: '2025-06-09T06:00:00Z' },
  ])('refuses a radical reviewed with %j, and applies nothing', async fields => {
    const { account, review } = setUp();
    account.arrange({ due: [RADICAL] });
    expect((await review(RADICAL, fields)).status).toBe(422);
    expect(account.ledger()).toEqual([]);
  });

  it('counts a late resend again unless it has the original created_at, as the ledger shows', async () => {
    const { account, clock, review } = setUp();
    account.arrange({ due: [KANJI] });
    const original = { created_at: '2025-06-09T06:20:00Z', incorrect_reading_answers: 1 };
    expect((await review(KANJI, original)).status).toBe(201);
    expect((await review(KANJI)).status).toBe(422);
    clock.now += HOUR;
    expect((await review(KANJI, original)).status).toBe(422);
    account.review(KANJI);
    expect(account.ledger()).toMatchObject([
      {
        sender: account.token,
        wrongReading: 1,
        at: Date.parse(original.created_at),
        availableAt: Date.parse('2025-06-09T06:00Z'),
      },
      {
        sender: 'website',
        wrongReading: 0,
        at: clock.now,
        availableAt: Date.parse('2025-06-09T08:00Z'),
      },
    ]);
    expect(account.statistic(KANJI)!.data).toMatchObject({
      reading_correct: 2,
      reading_incorrect: 1,
      percentage_correct: 80,
    });
  });
});

describe('unlocking and levelling', () => {
  it('unlocks what a passed item builds, and keeps passed_at when it falls back', () => {
    const { account, clock, pass } = setUp();
    expect(account.lessonSubjectIds()).toEqual([1, 2, 3, KANA]);
    pass(RADICAL);
    expect(account.lessonSubjectIds()).toEqual([2, 3, KANA, 4, 7]);
    clock.now += 200 * HOUR;
    expect(account.review(RADICAL, 1).data).toMatchObject({
      srs_stage: 3,
      passed_at: '2025-06-09T07:33:27.346000Z',
    });
  });

  it('levels up at 17 of 18 kanji', () => {
    const { account, pass } = setUp({ subjects: smallCourse({ kanji: 18 }) });
    pass(...Array.from({ length: 16 }, (_, index) => KANJI + index));
    expect(account.user().level).toBe(1);
    pass(KANJI + 16);
    expect(account.user().level).toBe(2);
    expect(
      account.levelProgressions().map(({ data }) => [data.level, data.passed_at !== null]),
    ).toEqual([
      [1, true],
      [2, false],
    ]);
  });

  it('holds a free account at level 3 until it subscribes, and refuses work after a lapse', async () => {
    const { account, pass, review, start } = setUp({}, { level: 3, maxLevelGranted: 3 });
    pass(34, 35, 36, 37, 38);
    expect(account.user().level).toBe(3);
    account.setSubscription(60);
    account.arrange({ due: [47] });
    expect(account.user().level).toBe(4);
    account.setSubscription(3);
    expect([(await start(46)).status, (await review(47)).status]).toEqual([422, 422]);
    expect([account.user().level, account.dueSubjectIds()]).toEqual([4, []]);
  });

  it('reports a hidden subject as an update, and leaves it out of study and of the level', async () => {
    const { standIn, account, get, subjectIds, pass, review } = setUp();
    pass(4, 5, 6, 7);
    account.arrange({ due: [8] });
    const cursors = [
      (await get('/subjects')).data_updated_at,
      (await get('/assignments')).data_updated_at,
    ];
    standIn.editSubject(8, { hidden_at: '2025-06-09T07:00:00.000000Z' });
    expect(await subjectIds(`/subjects?updated_after=${cursors[0]}`)).toEqual([8]);
    expect(await subjectIds(`/assignments?hidden=true&updated_after=${cursors[1]}`)).toEqual([8]);
    expect([(await review(8)).status, account.user().level]).toEqual([422, 2]);
  });

  it('unlocks a subject that is added to a level already reached', () => {
    const { standIn, account } = setUp();
    standIn.addSubject({ ...standIn.subject(KANA), id: 500 });
    expect(account.lessonSubjectIds()).toContain(500);
  });
});

describe('the summary, vacations and resets', () => {
  it('lists 25 hours, with everything due in the first', async () => {
    const { account, get } = setUp();
    account.arrange({ due: [KANJI] });
    account.startLesson(RADICAL);
    const { data } = await get('/summary');
    const thisHour = '2025-06-09T07:00:00.000000Z';
    expect(data.reviews).toHaveLength(25);
    expect(data.reviews.slice(0, 3).map((hour: any) => hour.subject_ids)).toEqual([
      [KANJI],
      [],
      [RADICAL],
    ]);
    expect(data).toMatchObject({
      next_reviews_at: thisHour,
      lessons: [{ available_at: thisHour, subject_ids: [2, 3, KANA] }],
    });
  });

  it('pauses on vacation, and moves due times by its length', async () => {
    const { account, clock, get, review } = setUp();
    account.arrange({ due: [KANJI] });
    account.startVacation();
    clock.now += 48 * HOUR;
    expect((await review(KANJI)).status).toBe(422);
    expect((await get('/summary')).data).toMatchObject({
      next_reviews_at: null,
      lessons: [{ subject_ids: [] }],
    });
    account.endVacation();
    expect(account.assignment(KANJI)!.data.available_at).toBe('2025-06-11T06:00:00.000000Z');
    expect((await review(KANJI)).status).toBe(201);
  });

  it.each([true, false])('resets from the target level up (reported: %s)', async reported => {
    const { account, get, subjectIds } = setUp({}, { level: 4 });
    account.setSynonyms(LEVEL_3_KANJI, ['kept']);
    const cursor = (await get('/assignments')).data_updated_at;
    account.requestReset(3);
    expect(account.user().level).toBe(4);
    account.confirmReset({ reported });
    expect((await subjectIds(`/assignments?updated_after=${cursor}`)).includes(LEVEL_3_KANJI)).toBe(
      reported,
    );
    expect([account.user().level, account.lessonSubjectIds()]).toEqual([3, [31, 32, 33, 45]]);
    expect(account.assignment(KANJI)!.data.srs_stage).toBe(9);
    expect(account.studyMaterial(LEVEL_3_KANJI)!.data.meaning_synonyms).toEqual(['kept']);
    expect(
      account.levelProgressions().map(({ data }) => [data.level, data.abandoned_at !== null]),
    ).toEqual([
      [4, true],
      [3, false],
    ]);
    expect((await get('/resets')).data[0].data).toMatchObject({
      original_level: 4,
      target_level: 3,
      confirmed_at: expect.any(String),
    });
  });
});

describe('study materials and preferences', () => {
  const create = (fields: object) => ({
    method: 'POST',
    body: { study_material: { subject_id: KANJI, ...fields } },
  });

  it('keeps one record a subject, replaces the list, and keeps what an update leaves out', async () => {
    const { call } = setUp();
    const made = await call(
      '/study_materials',
      create({ meaning_synonyms: ['a'], meaning_note: 'mine' }),
    );
    expect([made.status, (await call('/study_materials', create({}))).status]).toEqual([201, 422]);
    const body = { study_material: { meaning_synonyms: ['b'] } };
    expect((await call(made.json.url, { method: 'PUT', body })).json.data).toMatchObject({
      meaning_synonyms: ['b'],
      meaning_note: 'mine',
      reading_note: null,
    });
  });

  it.each([
    [{ meaning_synonyms: [...'abcdefgh'] }, 201],
    [{ meaning_synonyms: [...'abcdefghi'] }, 422],
    [{ meaning_synonyms: ['a'.repeat(64)] }, 201],
    [{ meaning_synonyms: ['é'.repeat(33)] }, 422],
    [{ reading_note: 'あ'.repeat(500) }, 201],
    [{ reading_note: 'a'.repeat(501) }, 422],
    [{ subject_id: 999 }, 404],
  ])('holds to the limits (case %#)', async (fields, status) => {
    expect((await setUp().call('/study_materials', create(fields))).status).toBe(status);
  });

  it('changes only the preferences named', async () => {
    const body = { user: { preferences: { lessons_batch_size: 7 } } };
    expect(
      (await setUp().call('/user', { method: 'PUT', body })).json.data.preferences,
    ).toMatchObject({
      lessons_batch_size: 7,
      reviews_presentation_order: 'shuffled',
    });
  });
});
