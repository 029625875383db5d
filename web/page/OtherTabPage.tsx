import { SafeAreaProvider } from 'react-native-safe-area-context';
import { EmptyState } from '../../src/ui/EmptyState';
import { Screen } from '../../src/ui/Screen';
import { ThemeProvider } from '../../src/ui/theme';
import { rememberedAppearance } from './rememberedAppearance';

export function OtherTabPage({ onUseHere }: { onUseHere: () => void }) {
  return (
    <SafeAreaProvider>
      <ThemeProvider appearance={rememberedAppearance()}>
        <Screen title="Kanji Vocabulary Study">
          <EmptyState
            icon="info"
            title="Open in another tab"
            message="The app runs in one tab at a time. Your answers are saved, so you can carry on here."
            action={{ label: 'Use here', onPress: onUseHere }}
          />
        </Screen>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
