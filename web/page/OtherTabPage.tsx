import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from '../../src/ui/Button';
import { Screen } from '../../src/ui/Screen';
import { Stack } from '../../src/ui/Stack';
import { Text } from '../../src/ui/Text';
import { ThemeProvider } from '../../src/ui/theme';
import { rememberedAppearance } from './rememberedAppearance';

export function OtherTabPage({ onUseHere }: { onUseHere: () => void }) {
  return (
    <SafeAreaProvider>
      <ThemeProvider appearance={rememberedAppearance()}>
        <Screen scroll={false}>
          <Stack grow align="center" justify="center" gap="lg" style={{ padding: 24 }}>
            <Text variant="title" heading={1} align="center">
              Open in another tab
            </Text>
            <Text tone="muted" align="center">
              The app runs in one tab at a time. Your answers are saved, so you can carry on here.
            </Text>
            <Button label="Use here" onPress={onUseHere} />
          </Stack>
        </Screen>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
