import { loadCourse } from '../loadCourse';
import { createGrader } from './answers';

const { subjects } = loadCourse(undefined);
const kanji = subjects.find(subject => subject.type === 'kanji' && !subject.hidden)!;
const radical = subjects.find(subject => subject.type === 'radical')!;
const line = { subjectId: kanji.id, question: 'meaning', answer: kanji.primaryMeaning };
let grade;

beforeAll(async () => {
  grade = await createGrader({ subjectsFile: undefined });
});

test('each line gets a verdict and what explains it', () => {
  expect(grade(line)).toEqual({ verdict: 'correct', matched: kanji.primaryMeaning });
  expect(grade({ ...line, answer: 'qqqqqqqq' })).toEqual({
    verdict: 'wrong',
    mixUp: null,
    diagnosis: null,
  });
  expect(grade({ ...line, answer: ' ' })).toMatchObject({ verdict: 'retry', rule: 'empty' });
});

test.each([
  [null, /must be an object/],
  [{ ...line, answer: 1 }, /answer must be a string/],
  [{ ...line, question: 'writing' }, /question must be/],
  [{ ...line, subjectId: -1 }, /no subject -1/],
  [{ ...line, subjectId: radical.id, question: 'reading' }, /meaning only/],
])('the bad line %j is told what is wrong', (input, message) => {
  expect(() => grade(input)).toThrow(message);
});
