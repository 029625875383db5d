import { usualHoursQuery } from '../../state/forecast';
import { useApp, useSetting } from '../../state/useApp';
import { useQuery } from '../../state/useQuery';
import { Card } from '../../ui/Card';
import { useToast } from '../../ui/Toast';
import { NumberGrid } from './NumberGrid';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

const SOURCES = {
  set: 'Set by you. Tap each hour at which you usually study.',
  learned: 'Learned from your history on this device. Tap to adjust.',
  default: 'A guess, until you have studied here. Tap to adjust.',
};

export function StudyHoursCard() {
  const { settings } = useApp();
  const toast = useToast();
  const chosen = useSetting('studyHours');
  const usual = useQuery(usualHoursQuery);
  if (!usual) return null;
  const hours = chosen ?? usual.hours;

  function save(studyHours: number[] | null) {
    settings
      .change({ studyHours })
      .catch(() => toast('Couldn’t save your hours. Please try again.'));
  }

  function toggle(tapped: number) {
    const next = HOURS.filter(hour => hours.includes(hour) !== (hour === tapped));
    if (next.length > 0) save(next);
    else toast('Keep at least one hour');
  }

  return (
    <Card
      title="Study hours"
      subtitle={SOURCES[chosen ? 'set' : usual.learned ? 'learned' : 'default']}
      action={chosen ? { label: 'Reset', onPress: () => save(null) } : undefined}
    >
      <NumberGrid
        label="Study hours"
        role="checkbox"
        columns={6}
        options={HOURS.map(hour => {
          const text = `${String(hour).padStart(2, '0')}:00`;
          return { value: hour, text, label: text, chosen: hours.includes(hour) };
        })}
        onPress={toggle}
      />
    </Card>
  );
}
