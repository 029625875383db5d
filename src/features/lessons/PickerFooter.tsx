import { useState } from 'react';
import { addedWorkloadQuery } from '../../state/forecast';
import { useApp, useSetting } from '../../state/useApp';
import { useQuery } from '../../state/useQuery';
import { useNavigator } from '../../study/routes';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/format';
import { Columns, Stack } from '../../ui/Stack';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';

const LARGEST_BATCH = 20;

export function PickerFooter({ subjectIds }: { subjectIds: number[] }) {
  const { settings } = useApp();
  const navigator = useNavigator();
  const toast = useToast();
  const batchSize = useSetting('batchSize');
  const count = subjectIds.length;
  const stepper = (
    <Stepper
      label="Batch size"
      detail={count > batchSize ? `${Math.ceil(count / batchSize)} batches` : undefined}
      value={batchSize}
      min={1}
      max={LARGEST_BATCH}
      onChange={size =>
        void settings
          .change({ batchSize: size })
          .catch(() => toast('Couldn’t save the batch size. Please try again.'))
      }
    />
  );
  return (
    <Columns
      left={stepper}
      right={
        <Stack gap="xs">
          <Button
            label={count > 0 ? `Start ${formatCount(count, 'lesson')}` : 'Start lessons'}
            disabled={count === 0}
            onPress={() => navigator.navigate('Lesson', { subjectIds })}
          />
          <Workload subjectIds={subjectIds} />
        </Stack>
      }
    />
  );
}

function Workload({ subjectIds }: { subjectIds: number[] }) {
  const added = useQuery(addedWorkloadQuery, subjectIds);
  // The last figure stays while the next is worked out, so that the line does not flicker.
  const [shown, setShown] = useState(0);
  if (added !== undefined && added !== shown) setShown(added);
  return (
    <Text variant="caption" tone="muted" align="center" maxFontSizeMultiplier={1.3}>
      {subjectIds.length === 0 || shown === 0
        ? 'Tick the lessons that you want to learn'
        : `Adds about ${formatCount(shown, 'review')} in the next 7 days`}
    </Text>
  );
}
