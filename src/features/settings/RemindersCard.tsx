import { useStore } from 'zustand';
import type { QuietHours } from '../../domain/reminders/plan';
import { redoReminders, switchReminders } from '../../state/reminders';
import { useApp, useLearner, useSetting } from '../../state/useApp';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Stepper } from '../../ui/Stepper';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { NOT_SAVED, useSettings } from './useSettings';

const NIGHT: QuietHours = { from: 22, until: 7 };
const HOURS = { min: 0, max: 23, format: (hour: number) => `${hour}:00`.padStart(5, '0') };

export function RemindersCard() {
  return (
    <Card title="Reminders" gap="none">
      {useApp().device.reminders.supported ? (
        <Switch />
      ) : (
        <Text tone="muted">A browser cannot schedule reminders. The phone app can.</Text>
      )}
    </Card>
  );
}

function Switch() {
  const app = useApp();
  const toast = useToast();
  const { trouble } = useStore(app.reminderStatus);
  const on = useSetting('notifyEnabled') && trouble !== 'not-permitted';
  const onVacation = !!useLearner()?.vacationStartedAt;
  const openSystemSettings = () =>
    void app.device.reminders
      .openSystemSettings()
      .catch(() => toast('Open the system’s settings, and find this app under Notifications.'));
  return (
    <>
      <SwitchRow
        label="Review notifications"
        detail={on && onVacation ? 'None while you are on vacation' : 'When new reviews fall due'}
        value={on}
        onChange={value => void switchReminders(app, value).catch(() => toast(NOT_SAVED))}
      />
      {trouble === 'not-permitted' && (
        <ListRow
          label="Allow notifications in system settings"
          tone="retry"
          trailing={<Icon name="external" tone="retry" />}
          onPress={openSystemSettings}
        />
      )}
      {on && trouble === 'not-scheduled' && (
        <Banner
          variant="error"
          message="Reminders couldn’t be scheduled"
          action={{ label: 'Try again', onPress: () => redoReminders(app) }}
        />
      )}
      {on && <Options />}
    </>
  );
}

function Options() {
  const setting = useSettings();
  const { value: quiet, onChange: setQuiet } = setting('quietHours');
  return (
    <>
      <Stepper label="Minimum due" min={1} max={500} {...setting('notifyMin')} />
      <SwitchRow
        label="Level-up reviews only"
        detail="Only the reviews that decide the level-up"
        {...setting('notifyDecidingOnly')}
      />
      <SwitchRow
        label="Quiet hours"
        detail="What falls due is announced when they end"
        value={quiet !== null}
        onChange={on => setQuiet(on ? NIGHT : null)}
      />
      {quiet && (
        <>
          <Stepper
            label="Quiet from"
            {...HOURS}
            value={quiet.from}
            onChange={from => setQuiet({ ...quiet, from })}
          />
          <Stepper
            label="Quiet until"
            detail={quiet.from === quiet.until ? 'The same hour, so nothing is quiet' : undefined}
            {...HOURS}
            value={quiet.until}
            onChange={until => setQuiet({ ...quiet, until })}
          />
        </>
      )}
    </>
  );
}
