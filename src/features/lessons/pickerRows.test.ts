import { aSubject } from '../../../testing/subjects';
import { pickerRows } from './pickerRows';

test('each kind of each level is a card, cut into lines that fit', () => {
  const lessons = [
    aSubject({ level: 1, type: 'vocabulary', characters: '電車' }),
    aSubject({ level: 1, type: 'kana_vocabulary', characters: 'これ' }),
    aSubject({ level: 1, type: 'vocabulary', characters: '山' }),
    aSubject({ level: 1, type: 'vocabulary', characters: 'お誕生日おめでとう' }),
    aSubject({ level: 2, type: 'radical', characters: '木' }),
    aSubject({ level: 2, type: 'kanji', characters: '森' }),
  ];
  const rows = pickerRows(lessons, {
    width: 45,
    gap: 5,
    chipWidth: ({ characters }) => 10 * characters!.length,
  });
  const drawn = rows.map(row => {
    if (row.is === 'level') return `Level ${row.level}`;
    if (row.is === 'title') return `${row.group.ids.length} ${row.group.kind}`;
    return row.subjects.map(({ characters }) => characters).join(' ') + (row.last ? '.' : '');
  });
  expect(drawn).toEqual([
    ...['Level 1', '4 vocabulary', '電車 これ', '山', 'お誕生日おめでとう.'],
    ...['Level 2', '1 radical', '木.', '1 kanji', '森.'],
  ]);
});
