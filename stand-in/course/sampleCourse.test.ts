import { sampleCourse } from './sampleCourse';

const course: any[] = sampleCourse('http://127.0.0.1:1');
const byId = new Map(course.map(subject => [subject.id, subject]));
const live = course.filter(subject => !subject.data.hidden_at);
const early = course.filter(subject => subject.data.level <= 4);
const ofType = (type: string, subjects = course) => subjects.filter(each => each.object === type);
const find = (type: string, text: string) =>
  ofType(type).find(subject => subject.data.characters === text).data;
const related = (ids: number[] = []) => ids.flatMap(id => byId.get(id) ?? []);
/** Names the subjects that break a rule, so that a failure says which. */
const breaking = (subjects: any[], holds: (data: any, subject: any) => unknown) =>
  subjects.filter(each => !holds(each.data, each)).map(each => `${each.object} ${each.data.slug}`);
const accepted = (answers: any[]) =>
  answers.filter(each => each.accepted_answer).map(each => each.reading ?? each.meaning);
const auxiliary = (data: any, type: string) =>
  data.auxiliary_meanings
    .filter((each: any) => each.type === type)
    .map((each: any) => each.meaning);

describe('size and order', () => {
  it('is as large as the real course', () => {
    expect(ofType('radical').length).toBeGreaterThan(400);
    expect(ofType('kanji').length).toBeGreaterThan(1950);
    expect(ofType('vocabulary').length).toBeGreaterThan(5900);
    expect(ofType('kana_vocabulary').length).toBeGreaterThan(20);
  });

  it('has kanji and words on each of sixty levels, and thirty kanji on level 4', () => {
    const levels = Array.from({ length: 60 }, (_, index) => index + 1);
    for (const type of ['kanji', 'vocabulary']) {
      expect(new Set(ofType(type, live).map(each => each.data.level))).toEqual(new Set(levels));
    }
    expect(ofType('kanji').filter(each => each.data.level === 4)).toHaveLength(30);
  });

  it('comes in order of id, with gaps and no repeats', () => {
    expect(course.at(-1).id - course[0].id).toBeGreaterThan(course.length);
    expect(course.map(each => each.id)).toEqual([...byId.keys()].sort((a, b) => a - b));
  });

  it('never asks about the same characters twice in one type', () => {
    const keys = course.map(each => `${each.object} ${each.data.characters ?? each.id}`);
    expect(new Set(keys).size).toBe(course.length);
  });

  it('gives every kanji and word live components from no later level', () => {
    const built = [...ofType('kanji', live), ...ofType('vocabulary', live)];
    const faults = breaking(built, (data, { object }) => {
      const parts = related(data.component_subject_ids);
      const type = object === 'kanji' ? 'radical' : 'kanji';
      const fits = (part: any) =>
        part.object === type && part.data.level <= data.level && !part.data.hidden_at;
      return parts.length > 0 && parts.every(fits);
    });
    expect(faults).toEqual([]);
  });

  it('links components and look-alikes both ways', () => {
    const faults = breaking(course, (data, { id }) => {
      const linksBack = (from: string, back: string) =>
        related(data[from]).every(other => other.data[back].includes(id));
      return (
        linksBack('component_subject_ids', 'amalgamation_subject_ids') &&
        linksBack('amalgamation_subject_ids', 'component_subject_ids') &&
        linksBack('visually_similar_subject_ids', 'visually_similar_subject_ids')
      );
    });
    expect(faults).toEqual([]);
  });

  it('uses the faster SRS table on levels 1 and 2 only', () => {
    const holds = (data: any) => data.spaced_repetition_system_id === (data.level <= 2 ? 2 : 1);
    expect(breaking(course, holds)).toEqual([]);
  });

  it('leaves out the keys that a type lacks', () => {
    const keys = (type: string) => [...new Set(ofType(type).flatMap(s => Object.keys(s.data)))];
    const beyondKana = (type: string) =>
      keys(type).filter(key => !keys('kana_vocabulary').includes(key));
    expect(beyondKana('radical')).toEqual(['character_images', 'amalgamation_subject_ids']);
    expect(beyondKana('vocabulary')).toEqual([
      'readings',
      'component_subject_ids',
      'reading_mnemonic',
    ]);
    expect(keys('kanji')).not.toContain('pronunciation_audios');
  });
});

describe('answers', () => {
  it('has one primary, accepted meaning and reading, and no answer twice', () => {
    const isSound = (answers: any[]) =>
      answers.filter(each => each.primary && each.accepted_answer).length === 1 &&
      new Set(answers.map(each => each.reading ?? each.meaning)).size === answers.length;
    const holds = (data: any) => isSound(data.meanings) && isSound(data.readings ?? data.meanings);
    expect(breaking(course, holds)).toEqual([]);
  });

  it('keeps meanings short, capitalised and free of dictionary notes', () => {
    const holds = (data: any) =>
      accepted(data.meanings).every(text => text.length <= 28 && !/^[a-z]|[(){};]/.test(text));
    expect(breaking(course, holds)).toEqual([]);
  });

  it('starts the meanings of verbs with "To"', () => {
    const verbs = ofType('vocabulary').filter(each => /dan verb/.test(each.data.parts_of_speech));
    expect(verbs.length).toBeGreaterThan(500);
    expect(breaking(verbs, data => accepted(data.meanings).every(m => /^To /.test(m)))).toEqual([]);
  });

  it('accepts only kana readings, and only one type of them for a kanji', () => {
    const holds = ({ readings = [] }: any) =>
      accepted(readings).every(text => /^[ぁ-ゖァ-ヺー]+$/.test(text)) &&
      new Set(readings.filter((r: any) => r.accepted_answer).map((r: any) => r.type)).size <= 1;
    expect(breaking(course, holds)).toEqual([]);
  });

  it('never blacklists a right answer', () => {
    const holds = (data: any) =>
      [...accepted(data.meanings), ...auxiliary(data, 'whitelist')].every(
        text => !auxiliary(data, 'blacklist').includes(text),
      );
    expect(breaking(course, holds)).toEqual([]);
  });

  it('leaves "woods" for the learner to add to 森 as a synonym', () => {
    for (const forest of [find('kanji', '森'), find('vocabulary', '森')]) {
      expect(forest.level).toBe(3);
      expect(accepted(forest.meanings)).toEqual(['Forest']);
      expect(forest.auxiliary_meanings).toEqual([]);
    }
  });
});

describe('levels 1 to 4', () => {
  it('names every radical of a kanji in its mnemonic', () => {
    const holds = (data: any) =>
      related(data.component_subject_ids).every(part =>
        data.meaning_mnemonic.includes(`<radical>${part.data.meanings[0].meaning}</radical>`),
      );
    expect(breaking(ofType('kanji', early), holds)).toEqual([]);
  });

  it('spells out the reading in every reading mnemonic', () => {
    const holds = (data: any) =>
      !data.readings || accepted(data.readings).some(text => data.reading_mnemonic.includes(text));
    expect(breaking(early, holds)).toEqual([]);
  });

  it('uses each word in a sentence rather than quoting it', () => {
    const words = early.filter(each => each.data.context_sentences);
    const holds = ({ characters, context_sentences: [{ ja }] }: any) =>
      ja.includes(characters.replace(/〜|[ぁ-ん]$/g, '')) && !ja.includes('「');
    expect(breaking(words, holds)).toEqual([]);
  });

  it('has look-alikes within reach of the demo learner', () => {
    const similar = related(find('kanji', '犬').visually_similar_subject_ids);
    expect(similar.map(each => [each.data.characters, each.data.level])).toContainEqual(['太', 2]);
  });
});

describe('awkward shapes', () => {
  it.each([
    ['vocabulary', 'ビー玉', ['ビーだま', 'びーだま']],
    ['vocabulary', '生ビール', ['なまビール', 'なまびーる']],
    ['kanji', '頁', ['ページ']],
    ['kanji', '人', ['じん', 'にん']],
    ['vocabulary', '人', ['ひと']],
    ['vocabulary', '女', ['おんな']],
    ['vocabulary', '夏休み', ['なつやすみ']],
    ['kanji', '生', ['せい', 'しょう']],
    ['vocabulary', '生', ['なま']],
    ['vocabulary', '毎年', ['まいねん', 'まいとし']],
    ['vocabulary', '〜軒', ['けん']],
    ['kanji', '々', ['のま']],
    ['vocabulary', '人々', ['ひとびと']],
    ['vocabulary', '２０２０年', ['にせんにじゅうねん']],
  ])('reads the %s %s as %j', (type, text, readings) => {
    expect(accepted(find(type, text).readings)).toEqual(readings);
  });

  it('has 一 as a radical, a kanji and a word', () => {
    const meanings = ['radical', 'kanji', 'vocabulary'].map(type => find(type, '一').meanings);
    expect(meanings.flatMap(accepted)).toEqual(['Horizon', 'One', 'One']);
  });

  it('blacklists an opposite that is only two letters away', () => {
    expect(auxiliary(find('vocabulary', '思わず'), 'blacklist')).toEqual(['Intentionally']);
  });

  it('hides at least one radical, kanji and word', () => {
    const hidden = course.filter(each => each.data.hidden_at).map(each => each.object);
    expect(new Set(hidden)).toEqual(new Set(['radical', 'kanji', 'vocabulary']));
  });

  const meaning = (pattern: RegExp) => (data: any) =>
    data.meanings.some((each: any) => pattern.test(each.meaning));
  const text = (pattern: RegExp) => (data: any) =>
    pattern.test(`${data.meaning_mnemonic} ${data.reading_mnemonic}`);
  const dangling = (key: string) => (data: any) => data[key]?.some((id: number) => !byId.has(id));

  it.each<[string, (data: any) => unknown]>([
    ['no characters, by level 3', data => data.characters === null && data.level <= 3],
    ['characters but no image', data => data.character_images?.length === 0],
    ['a character beyond U+FFFF', data => data.characters?.codePointAt(0) > 0xffff],
    ['a Latin letter for a radical', data => data.characters === 'L'],
    ['katakana for a radical', data => data.characters === 'マ'],
    ['nine characters', data => data.characters?.length === 9],
    ['a whitelist', data => auxiliary(data, 'whitelist').length > 0],
    ['an unaccepted meaning', data => data.meanings.some((each: any) => !each.accepted_answer)],
    ['a meaning of symbols only', meaning(/^[^\p{L}\d]+$/u)],
    ['a straight apostrophe', meaning(/'/)],
    ['a curly apostrophe', meaning(/’/)],
    ['an accent', meaning(/é/)],
    ['a trailing no-break space', meaning(/\u00a0$/)],
    ['the reading "None"', data => data.readings?.some((each: any) => each.reading === 'None')],
    ['a name reading', data => data.readings?.some((each: any) => each.type === 'nanori')],
    ['a primary reading that is not first', data => data.readings?.[0].primary === false],
    ['a dangling component', dangling('component_subject_ids')],
    ['a dangling amalgamation', dangling('amalgamation_subject_ids')],
    ['a dangling look-alike', dangling('visually_similar_subject_ids')],
    ['a null hint', data => data.meaning_hint === null],
    ['an empty hint', data => data.meaning_hint === '' && data.reading_hint === ''],
    ['lesson position 0', data => data.lesson_position === 0],
    ['no audio', data => data.pronunciation_audios?.length === 0],
    ['nested tags', text(/<reading><ja>/)],
    ['a misspelt tag', text(/<\/kanij>/)],
    ['an unpaired tag', text(/<reading>(?!.*<\/reading>)/)],
    ['a Windows line break', text(/\r\n/)],
    ...['radical', 'kanji', 'vocabulary', 'meaning', 'reading', 'ja', 'em', 'i', 'a'].map(
      (tag): [string, (data: any) => unknown] => [`<${tag}>`, text(new RegExp(`<${tag}[ >]`))],
    ),
  ])('has a subject with %s', (_, matches) => {
    expect(course.some(subject => matches(subject.data))).toBe(true);
  });

  it('leaves no shorthand or missing value in any text', () => {
    expect(JSON.stringify(course)).not.toMatch(/\{[rkvmy] |undefined|Find {2}in/);
  });
});
