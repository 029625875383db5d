import { fireEvent, screen } from '@testing-library/react-native';
import { eventually, newJourney, press, see, tapSubject } from '../../testing/phone/journey';
import { phone } from '../../testing/phone/phone';

const WORD = 9;
const IMAGE_RADICAL = 18;

/** Notes every way that the app has of reaching the network. Downloads go through `fetch` here. */
function watchNetwork() {
  const requests: { url: string; method: string; text: string }[] = [];
  const { fetch } = globalThis;
  globalThis.fetch = (url, init) => {
    const text = JSON.stringify([url, init?.headers, init?.body]);
    requests.push({ url: String(url), method: init?.method ?? 'GET', text });
    return fetch(url, init);
  };
  const others = { XMLHttpRequest: jest.fn(), WebSocket: jest.fn() };
  Object.assign(globalThis, others);
  return { requests, others };
}

test('a whole journey contacts only the API and the file host, and only the API gets the token', async () => {
  const { account, connect, quiz, standIn } = newJourney();
  const { requests, others } = watchNetwork();
  account.arrange({ due: [IMAGE_RADICAL], lessons: [WORD], clearOthers: true });
  await connect();

  await press('Pick lessons');
  await tapSubject(WORD);
  await press('Start 1 lesson');
  await press(/^Play .*Sample voice/);
  await eventually(() => expect(phone.sound.played).toHaveLength(1));
  await press('Add synonym');
  await fireEvent.changeText(await screen.findByLabelText('Synonym'), 'mine');
  await press('Save');
  await see('mine');
  await press('Start quiz');
  await quiz.finish();

  await press('Start reviews');
  await quiz.finish();
  await see('Apprentice 2');
  await press('Back to Dashboard');
  for (const tab of ['Progress', 'Search', 'Settings']) await press(tab, 'tab');
  await see('Sign out');

  const toApi = requests.filter(({ url }) => url.startsWith(`${standIn.apiUrl}/`));
  const toFiles = requests.filter(({ url }) => url.startsWith(`${standIn.filesOrigin}/`));
  expect(requests.filter(one => !toApi.includes(one) && !toFiles.includes(one))).toEqual([]);
  expect(others.XMLHttpRequest).not.toHaveBeenCalled();
  expect(others.WebSocket).not.toHaveBeenCalled();
  expect(requests.filter(({ text }) => text.includes(account.token))).toEqual(toApi);
  expect(requests.filter(({ url }) => url.includes(account.token))).toEqual([]);

  const lastSegments = (some: typeof requests) => some.map(({ url }) => url.split('/').at(-1));
  expect(lastSegments(toApi.filter(({ method }) => method !== 'GET'))).toEqual([
    'study_materials',
    'start',
    'reviews',
  ]);
  expect(lastSegments(toFiles)).toEqual(
    expect.arrayContaining([`small-audio-${WORD}`, `small-image-${IMAGE_RADICAL}`]),
  );
});
