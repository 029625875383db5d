import { act, fireEvent, screen } from '@testing-library/react-native';
import { toRomaji } from 'wanakana';
import { eventually, newJourney, press, see, tapSubject } from '../../testing/phone/journey';
import { phone } from '../../testing/phone/phone';
import { isIos } from '../../testing/phone/platform';

const RADICALS = [1, 2, 3];
const KANJI = 4;
const WORD = 9;
const IMAGE_RADICAL = 18;

async function turnOn(setting: RegExp) {
  await press('Settings', 'tab');
  await press(setting, 'switch');
  await press('Dashboard', 'tab');
}

test('a learner connects, reviews, undoes and skips, and the service accepts the results', async () => {
  const { account, connect, quiz } = newJourney();
  account.arrange({ due: [1, KANJI, WORD, IMAGE_RADICAL], clearOthers: true });
  await connect();
  expect([...phone.keychain.entries.values()]).toMatchObject([{ password: account.token }]);

  await press('Start reviews');
  await quiz.prompt();
  await press('Skip');
  await see('Skipped');
  await quiz.answer((await quiz.prompt()).question === 'reading' ? 'nupenupe' : 'quizzical');
  await press('Undo');
  await see('4 left');
  await quiz.finish();

  await eventually(() => expect(screen.getAllByText('Apprentice 2')).toHaveLength(4));
  expect(account.ledger()).toMatchObject(Array(4).fill({ wrongMeaning: 0, wrongReading: 0 }));
  await press('Back to Dashboard');
  await see(/^No reviews due — next/);
});

test('work done offline outlasts a relaunch, and uploads on returning to the app', async () => {
  const { account, connect, network, quiz, relaunch } = newJourney();
  account.arrange({ due: RADICALS, clearOthers: true });
  await connect();
  network.online = false;
  await press('Start reviews');
  await quiz.answer();
  await quiz.next();

  await relaunch();
  await press(/^Resume/);
  await quiz.finish();
  await press('Back to Dashboard');
  await see('3 results waiting to upload');
  await see("Can't reach the course service");

  network.online = true;
  await act(async () => phone.appState.become('active'));
  await eventually(() => expect(screen.queryByText(/waiting to upload/)).toBeNull());
  expect(account.ledger()).toHaveLength(3);
});

test('a reading typed as romaji is kana key by key, and its recording plays offline over music', async () => {
  const { account, connect, network, quiz } = newJourney();
  account.arrange({ due: [WORD], clearOthers: true });
  await connect();
  await turnOn(/^Autoplay/);
  await eventually(() =>
    expect(phone.files.stored().map(file => file.source)).toContainEqual(
      expect.stringMatching(`audio-${WORD}$`),
    ),
  );
  network.online = false;

  await press('Start reviews');
  if ((await quiz.prompt()).question === 'meaning') {
    await quiz.answer();
    await quiz.next();
  }
  expect(phone.sound.played).toEqual([]);
  const { right } = await quiz.prompt();
  await quiz.type(toRomaji(right));
  expect(quiz.field()).toHaveDisplayValue(right);
  await quiz.answer('');
  await eventually(() =>
    expect(phone.sound.played).toEqual([expect.stringMatching(`audio-${WORD}$`)]),
  );
  expect(phone.sound.mixesWithMusic()).toBe(true);
  expect(phone.sound.mutedBySilentSwitch()).toBe(isIos());
});

test('a picked lesson is taught, spoken and quizzed offline, and started once online', async () => {
  const { account, connect, network, quiz, standIn } = newJourney();
  account.arrange({ lessons: [KANJI, WORD], clearOthers: true });
  await connect();
  network.online = false;
  await press('Pick lessons');
  await tapSubject(WORD);
  await press('Start 1 lesson');

  await press('Play sentence 1');
  const { ja } = (standIn.subject(WORD).data as any).context_sentences[0];
  await eventually(() =>
    expect(phone.speech.spoken).toEqual([{ text: ja, language: 'ja-JP', rate: isIos() ? 0.5 : 1 }]),
  );
  await press('Start quiz');
  await quiz.finish();
  await see('1 result waiting to upload');

  network.online = true;
  await press('Refresh');
  await eventually(() => expect(account.lessonSubjectIds()).toEqual([KANJI]));
});

test('with no Japanese voice, the play button says so', async () => {
  const { connect, standIn } = newJourney();
  phone.speech.voices = ['en-GB'];
  await connect();
  await press('Search', 'tab');
  await fireEvent.changeText(
    screen.getByPlaceholderText(/^Characters/),
    standIn.subject(WORD).data.characters,
  );
  await tapSubject(WORD);
  await press('Play sentence 1');
  await see('No Japanese voice on this device');
  expect(phone.speech.spoken).toEqual([]);

  if (isIos()) await see(/^Add a Japanese voice in Settings/);
  else await press('Install a voice');
  expect(phone.speech.installerOpened).toBe(!isIos());
});

test('signing out deletes the token', async () => {
  await newJourney().connect();
  await press('Settings', 'tab');
  await press('Sign out');
  await see('Sign out?');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  await screen.findByLabelText('API token');
  await eventually(() => expect(phone.keychain.entries.size).toBe(0));
});
