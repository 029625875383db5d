import { ErrorState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ThemeProvider } from '../ui/theme';

/** The database holds work that may exist nowhere else, so it is never replaced to get past this. */
export function CannotOpen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <ThemeProvider appearance="system">
      <Screen title="Kanji Vocabulary Study">
        <ErrorState
          title="Your saved data can’t be opened"
          message="Nothing has been deleted. Free some space, restart the device and try again. As a last resort, clear the app’s data and connect again: your progress is safe with the course, but results not yet uploaded would be lost."
          action={{ label: 'Try again', onPress: onRetry }}
        />
        <Text selectable variant="caption" tone="muted" align="center">
          {error instanceof Error ? error.message : String(error)}
        </Text>
      </Screen>
    </ThemeProvider>
  );
}
