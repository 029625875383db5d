import type { ReactNode } from 'react';
import type { Learner } from '../../domain/learner';
import type { Outlook } from '../../state/levelUp';
import { TallyBar } from '../../ui/Bars';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { describeOutlook, describeProgress } from './wording';

interface Props {
  outlook: Outlook;
  learner: Learner;
  now: number;
  children?: ReactNode;
}

/** The best case, and how many of the level's kanji have passed. */
export function OutlookCard({ outlook, learner, now, children }: Props) {
  const progress = 'progress' in outlook ? outlook.progress : null;
  return (
    <Card
      {...describeOutlook(outlook, learner, now)}
      testID="level-up"
      trailing={
        progress && <Text variant="heading">{`${progress.passed}/${progress.needed}`}</Text>
      }
    >
      {progress && (
        <Stack gap="xs">
          <TallyBar
            label={`${progress.passed} of ${progress.total} kanji have passed`}
            kind="kanji"
            value={progress.passed}
            total={progress.total}
            goal={progress.needed}
          />
          <Text variant="caption" tone="muted">
            {describeProgress(progress)}
          </Text>
        </Stack>
      )}
      {children}
    </Card>
  );
}
