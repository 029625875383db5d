import { MINUTE } from '../../domain/time';
import { describeBacklog, describeUpload } from './wording';

test.each([
  [3, 0, 0, '0 of 3 sent · about 1 min left'],
  [940, 60, 0, '60 of 1,000 sent · about 16 min left. The service takes 60 a minute.'],
  [60, 60, MINUTE, '60 of 120 sent · about 2 min left. The service takes 60 a minute.'],
])('%d waiting, %d sent and a pause of %d ms', (results, sent, pause, words) => {
  expect(describeBacklog({ results, edits: 0, sent, unseenRefusals: 0 }, pause).words).toBe(words);
});

test('a synonym is named only while its subject may be shown', () => {
  const what = { change: 'add-synonym', text: 'woods' } as const;
  const upload = { id: 1, doneAt: 0, what, outcome: null };
  expect(describeUpload({ ...upload, subject: {} as any }, 0)).toBe(
    'Synonym “woods” added · just now',
  );
  expect(describeUpload({ ...upload, subject: null }, 0)).toBe('Synonym added · just now');
});
