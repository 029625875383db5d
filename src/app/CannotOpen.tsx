import { NewerDatabaseError } from '../storage/storage';
import { ErrorState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ThemeProvider } from '../ui/theme';

/** The database holds work that may exist nowhere else, so it is never replaced to get past this. */
export function CannotOpen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const retry = { label: 'Try again', onPress: onRetry };
  return (
    <ThemeProvider appearance="system">
      <Screen title="Kanji Vocabulary Study">
        {error instanceof NewerDatabaseError ? (
          <ErrorState
            title="Update the app"
            message="Your data was saved by a newer version, which this one can’t read. Nothing has been deleted."
            action={retry}
          />
        ) : (
          <>
            <ErrorState
              title="Your saved data can’t be opened"
              message="Nothing has been deleted. Free some space, restart the device and try again. As a last resort, clear the app’s data and connect again: your progress is safe with the course, but results not yet uploaded would be lost."
              action={retry}
            />
            <Text selectable variant="caption" tone="muted" align="center">
              {error instanceof Error ? error.message : String(error)}
            </Text>
          </>
        )}
      </Screen>
    </ThemeProvider>
  );
}
