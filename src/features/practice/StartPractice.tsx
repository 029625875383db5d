import { useState } from 'react';
import { countOf, type SetSize } from '../../domain/practice/sets';
import { startPractice, type PracticeSetup } from '../../state/practice';
import { useApp } from '../../state/useApp';
import { useOpenQuiz } from '../../study/useOpenQuiz';
import { Button } from '../../ui/Button';
import { formatCount, formatNumber } from '../../ui/format';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { SOON, WAY_WORDS } from './wording';

const NO_RECORDINGS = 'None of these recordings is on this device. Go online, or pick another way.';

interface Props {
  setup: PracticeSetup;
  extent: SetSize;
  /** How many of the set's items the way suits. Undefined while they are being counted. */
  suited: number | undefined;
}

/** The main action, under a line that says what it will ask or why it cannot. */
export function StartPractice(props: Props) {
  const { setup, suited } = props;
  const app = useApp();
  const toast = useToast();
  const { open, opening } = useOpenQuiz();
  const [silentSetup, setSilentSetup] = useState<string | null>(null);
  const silent = silentSetup === JSON.stringify(setup);

  async function start() {
    const { unheard, ...opened } = await startPractice(app, setup);
    setSilentSetup(unheard > 0 && !opened.started ? JSON.stringify(setup) : null);
    if (unheard > 0 && opened.started)
      toast(`${formatCount(unheard, 'word')} left out: no recording just now`);
    return opened;
  }

  return (
    <Stack gap="sm">
      <Text aria-live="polite" variant="caption" tone={silent ? 'retry' : 'muted'} align="center">
        {silent ? NO_RECORDINGS : describe(props)}
      </Text>
      <Button
        label="Start practice"
        disabled={suited === 0}
        busy={opening}
        onPress={() => open(start)}
      />
    </Stack>
  );
}

function describe({ setup: { way, size, includeDue }, extent, suited }: Props): string {
  const { label, none } = WAY_WORDS[way];
  if (extent.all === 0) return 'This set is empty.';
  if (countOf(extent, includeDue) === 0) return `All of this set is due ${SOON}, and left out.`;
  if (suited === undefined) return label;
  if (suited === 0) return none;
  const share = suited > size ? `${size} of ` : '';
  const leftOut = includeDue ? 0 : extent.dueSoon;
  return [
    `${share}${formatCount(suited, 'item')}`,
    label,
    leftOut > 0 && `${formatNumber(leftOut)} left out`,
  ]
    .filter(Boolean)
    .join(' · ');
}
