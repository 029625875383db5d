import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { aSubject } from '../../testing/subjects';
import { BarChart } from './BarChart';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { RadicalImageProvider } from './RadicalImageProvider';
import { Screen } from './Screen';
import { Stepper } from './Stepper';
import { SubjectGlyph } from './SubjectGlyph';
import { Text } from './Text';
import { ThemeProvider } from './theme';
import { THEMES } from './tokens';
import { ToastProvider, useToast } from './Toast';

const XML =
  '<svg viewBox="0 0 9 9"><defs><style>.a{fill:none;stroke:#000}</style></defs><path class="a" d="M1 1H8"/></svg>';
const loadImage = async (url: string) =>
  url === 'cached' ? { kind: 'svg' as const, xml: XML } : null;

const show = (children: ReactNode) =>
  render(
    <SafeAreaInsetsContext value={{ top: 40, bottom: 20, left: 0, right: 0 }}>
      <ThemeProvider appearance="dark">
        <ToastProvider>
          <RadicalImageProvider value={loadImage}>
            <Screen title="Parts" onRefresh={() => {}}>
              {children}
            </Screen>
          </RadicalImageProvider>
        </ToastProvider>
      </ThemeProvider>
    </SafeAreaInsetsContext>,
  );

afterEach(() => jest.useRealTimers());

test('only the Japanese in mixed text takes the Japanese font', async () => {
  await show(<Text>“Hold” is 持つ or 𠂉</Text>);
  expect(screen.getByText('持つ')).toHaveStyle({ fontFamily: 'Hiragino Sans' });
  expect(screen.getByText('𠂉')).toHaveStyle({ fontFamily: 'Hiragino Sans' });
  const whole = screen.getByText('“Hold” is 持つ or 𠂉');
  expect(whole).not.toHaveStyle({ fontFamily: 'Hiragino Sans' });
  expect(whole).toHaveStyle({ color: THEMES.dark.colors.ink });
});

test('a busy button says so and ignores presses', async () => {
  const onPress = jest.fn();
  await show(<Button label="Connect" busy onPress={onPress} />);
  const button = screen.getByRole('button', { name: 'Connect', busy: true });
  await userEvent.press(button);
  expect(onPress).not.toHaveBeenCalled();
});

test('a stepper takes full-width digits, and keeps to its range', async () => {
  function BatchSize() {
    const [size, setSize] = useState(5);
    return <Stepper label="Batch size" min={1} max={20} value={size} onChange={setSize} />;
  }
  await show(<BatchSize />);
  const field = screen.getByLabelText('Batch size');
  for (const [typed, kept] of [
    ['１２', '12'],
    ['', '12'],
    ['abc', '12'],
    ['99', '20'],
  ]) {
    await fireEvent.changeText(field, typed);
    await fireEvent(field, 'blur');
    expect(field).toHaveDisplayValue(kept);
  }
  expect(screen.getByRole('button', { name: 'Increase batch size' })).toBeDisabled();
});

test('a toast is read out each time, and then goes', async () => {
  jest.useFakeTimers();
  function Skip() {
    const toast = useToast();
    return <Button label="Skip" onPress={() => toast('Skipped')} />;
  }
  await show(<Skip />);
  const announced = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  await fireEvent.press(screen.getByRole('button', { name: 'Skip' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Skip' }));
  expect(announced.mock.calls.map(([text]) => text)).toEqual(['Skipped', 'Skipped']);
  expect(screen.getByText('Skipped')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTime(5000));
  expect(screen.queryByText('Skipped')).toBeNull();
});

test('a dialog always has a way out', async () => {
  const onClose = jest.fn();
  await show(<Dialog title="Sign out?" onClose={onClose} />);
  await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a chart has its figures in words', async () => {
  const bars = [12, 0, 1500].map((value, hour) => ({ value, label: `1${hour}:00` }));
  await show(<BarChart label="Reviews" bars={bars} />);
  expect(screen.getByRole('img', { name: 'Reviews. 10:00: 12; 12:00: 1,500.' })).toBeOnTheScreen();
});

describe('a glyph', () => {
  const radical = (characters: string | null, imageUrl: string) => (
    <SubjectGlyph size={40} subject={aSubject({ type: 'radical', characters, imageUrl })} />
  );

  test('draws an image without naming its meaning', async () => {
    await show(radical(null, 'cached'));
    const image = await screen.findByRole('img', { name: 'Radical image' });
    expect(image.queryAll(node => node.props.d === 'M1 1H8')).toHaveLength(1);
  });

  test('falls back on its characters when the image cannot be had', async () => {
    await show(radical('𠂉', 'absent'));
    expect(await screen.findByText('𠂉')).toBeOnTheScreen();
  });

  test('says so when it has neither', async () => {
    await show(radical(null, 'absent'));
    expect(await screen.findByLabelText('Radical image unavailable')).toBeOnTheScreen();
  });

  test('fits a nine-character word to the width that it is given', async () => {
    const characters = '東京都庁舎の展望室';
    await show(<SubjectGlyph size={112} fitWidth={328} subject={aSubject({ characters })} />);
    expect(screen.getByText(characters)).toHaveStyle({ fontSize: 36 });
  });
});
