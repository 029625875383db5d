import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/app/App';
import { smallCourse } from '../../stand-in/smallCourse';
import { createStandIn } from '../../stand-in/standIn';
import { phone } from './phone';
import { isIos } from './platform';

const PATIENTLY = { timeout: 20_000 };

export const see = (text: string | RegExp) => screen.findAllByText(text, {}, PATIENTLY);
export const eventually = (expectation: () => unknown) => waitFor(expectation, PATIENTLY);

export async function press(name: string | RegExp, role = 'button') {
  const nativeRole = role === 'tab' && isIos() ? 'button' : role;
  await fireEvent.press(await screen.findByRole(nativeRole, { name }, PATIENTLY));
}

export async function tapSubject(id: number) {
  await fireEvent.press(await screen.findByTestId(`subject-${id}`, {}, PATIENTLY));
}

/** The whole app on a new simulated phone, through its own `device/` files, against the stand-in. */
export function newJourney() {
  phone.wipe();
  // Syncing goes on in the background, as on a phone, so not every update can be inside `act`.
  (globalThis as any).IS_REACT_ACT_ENVIRONMENT = false;
  const standIn = createStandIn({ subjects: smallCourse(), rateLimit: Infinity });
  const account = standIn.createAccount();
  const network = { online: true };
  const config = { apiUrl: standIn.apiUrl };
  globalThis.fetch = async (url, init) => {
    if (!network.online) throw new TypeError('Network request failed');
    return standIn.fetch(url, init);
  };

  const card = () => screen.queryByTestId(/^prompt-/);
  const mark = () => screen.queryByLabelText(/^(Correct|Wrong)$/);
  const field = () => screen.getByLabelText('Your answer');
  const enter = () =>
    fireEvent(field(), 'submitEditing', { nativeEvent: { text: field().props.value } });

  async function prompt() {
    await eventually(() => expect(card()).not.toBeNull());
    const [, id, question] = card()!.props.testID.split('-');
    const { data } = standIn.subject(Number(id)) as any;
    return {
      id: Number(id),
      question,
      right: question === 'reading' ? data.readings[0].reading : data.meanings[0].meaning,
    };
  }

  async function type(text: string) {
    for (const key of text) await fireEvent.changeText(field(), field().props.value + key);
  }

  async function answer(text?: string) {
    const asked = await prompt();
    await type(text ?? asked.right);
    await enter();
    await eventually(() => expect(mark()).not.toBeNull());
    return asked;
  }

  async function next() {
    await enter();
    await eventually(() => expect(mark()).toBeNull());
  }

  return {
    standIn,
    account,
    network,
    quiz: {
      field,
      prompt,
      type,
      answer,
      next,
      async finish() {
        do {
          await answer();
          await next();
        } while (card());
      },
    },

    async connect() {
      await render(<App config={config} />);
      await fireEvent.changeText(
        await screen.findByLabelText('API token', {}, PATIENTLY),
        account.token,
      );
      await press('Connect');
      await see(/^Synced /);
    },

    /** `launcher` is what starts the app again, such as a tap on a reminder. */
    async relaunch(launcher?: () => void) {
      await screen.unmount();
      phone.relaunch();
      launcher?.();
      await render(<App config={config} />);
    },
  };
}
