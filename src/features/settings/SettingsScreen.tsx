import { Card } from '../../ui/Card';
import { Segmented } from '../../ui/Choice';
import { Screen } from '../../ui/Screen';
import { Columns } from '../../ui/Stack';
import { useLayout } from '../../ui/useLayout';
import { AccountCard } from './AccountCard';
import { AudioCard } from './AudioCard';
import { RemindersCard } from './RemindersCard';
import { ReviewingCard } from './ReviewingCard';
import { useSettings } from './useSettings';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen() {
  const setting = useSettings();
  return (
    <Screen title="Settings" width={useLayout().wide ? 'wide' : 'readable'}>
      <Columns
        left={
          <>
            <Card title="Appearance">
              <Segmented label="Appearance" options={THEMES} {...setting('theme')} />
            </Card>
            <ReviewingCard />
            <AudioCard />
          </>
        }
        right={
          <>
            <RemindersCard />
            <AccountCard />
          </>
        }
      />
    </Screen>
  );
}
