import { useState, type ReactNode } from 'react';
import { batchQuery, pagesQuery, type Batch } from '../../state/lessons';
import { useQuery } from '../../state/useQuery';
import { SubjectBanner } from '../../study/item/SubjectBanner';
import { useNavigator, useParams } from '../../study/routes';
import { Button } from '../../ui/Button';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { formatCount } from '../../ui/format';
import { Screen } from '../../ui/Screen';
import { HELD_BACK_ADVICE, heldBackMessage, LessonPages } from './LessonPages';

export function LessonScreen() {
  // A new attempt looks again for the images that could not be had.
  const [attempt, setAttempt] = useState(0);
  return <Lesson key={attempt} onRetry={() => setAttempt(attempt + 1)} />;
}

function Lesson({ onRetry }: { onRetry: () => void }) {
  const { subjectIds, afterBatch } = useParams('Lesson');
  const navigator = useNavigator();
  const batch = useQuery(batchQuery, subjectIds);
  const pages = useQuery(pagesQuery, batch?.ids ?? []);

  if (!batch || !pages) {
    return (
      <Interlude>
        <LoadingState />
      </Interlude>
    );
  }
  if (afterBatch !== undefined) {
    const goOn = () => navigator.setParams({ afterBatch: undefined });
    return <BatchDone size={afterBatch} next={batch} onNext={goOn} />;
  }
  if (pages.length > 0) return <LessonPages pages={pages} batch={batch} />;
  return (
    <Interlude footer={<ToDashboard />}>
      {batch.heldBack > 0 ? (
        <EmptyState
          icon="offline"
          title={heldBackMessage(batch.heldBack)}
          message={HELD_BACK_ADVICE}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      ) : (
        <EmptyState
          icon="book"
          title="These lessons are no longer waiting"
          message="They may have been done on another device."
        />
      )}
    </Interlude>
  );
}

function BatchDone({ size, next, onNext }: { size: number; next: Batch; onNext: () => void }) {
  const left = next.ids.length + next.laterIds.length + next.heldBack;
  return (
    <Interlude
      footer={
        <>
          {left > 0 && <Button label="Next batch" onPress={onNext} />}
          <ToDashboard />
        </>
      }
    >
      <EmptyState
        icon="done"
        title="Batch done"
        message={`You learned ${formatCount(size, 'item')}, with ${formatCount(left, 'picked lesson')} to go.`}
      />
    </Interlude>
  );
}

function Interlude({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  const navigator = useNavigator();
  const exit = {
    icon: 'close',
    label: 'Leave lessons',
    onPress: () => navigator.goBack(),
  } as const;
  return (
    <Screen header={<SubjectBanner exit={exit} />} footer={footer}>
      {children}
    </Screen>
  );
}

function ToDashboard() {
  const navigator = useNavigator();
  return (
    <Button
      variant="secondary"
      label="Back to Dashboard"
      onPress={() => navigator.popTo('Tabs', { screen: 'Dashboard' })}
    />
  );
}
