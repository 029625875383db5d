import { waitingLessonsQuery } from '../../state/lessons';
import { useLearner, useSetting } from '../../state/useApp';
import { useQuery } from '../../state/useQuery';
import { useNavigator } from '../../study/routes';
import { Button } from '../../ui/Button';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { LessonList } from './LessonList';
import { PickerFooter } from './PickerFooter';
import { useTicks } from './useTicks';

export function LessonPickerScreen() {
  const navigator = useNavigator();
  const waiting = useQuery(waitingLessonsQuery);
  const batchSize = useSetting('batchSize');
  const onVacation = Boolean(useLearner()?.vacationStartedAt);
  const ticks = useTicks();
  const ids = waiting?.lessons.map(({ id }) => id) ?? [];
  const picked = ids.filter(id => ticks.ticked.has(id));
  const next = ids.slice(0, batchSize);

  return (
    <Screen
      title="Pick lessons"
      width="wide"
      scroll={false}
      onBack={() => navigator.goBack()}
      action={
        ids.length > 0 && (
          <Button
            variant="quiet"
            tone="ink"
            maxFontSizeMultiplier={1.3}
            label={picked.length > 0 ? 'Clear' : `Select first ${next.length}`}
            onPress={() => ticks.toggleAll(picked.length > 0 ? picked : next)}
          />
        )
      }
      footer={(!waiting || ids.length > 0) && <PickerFooter subjectIds={picked} />}
    >
      {!waiting ? (
        <LoadingState />
      ) : ids.length > 0 ? (
        <LessonList waiting={waiting} ticks={ticks} />
      ) : (
        <EmptyState
          icon={onVacation ? 'vacation' : 'book'}
          title="No lessons available."
          message={
            onVacation
              ? 'Lessons return when you turn off vacation mode on the course’s website.'
              : 'More unlock as your reviews bring radicals and kanji to Guru.'
          }
          action={{ label: 'Back to Dashboard', onPress: () => navigator.goBack() }}
        />
      )}
    </Screen>
  );
}
