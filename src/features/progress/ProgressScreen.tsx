import { overviewQuery, type Overview } from '../../state/progress';
import { useQuery } from '../../state/useQuery';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Columns } from '../../ui/Stack';
import { useLayout } from '../../ui/useLayout';
import { ActivityCard } from './ActivityCard';
import { GradesCard } from './GradesCard';
import { LevelCard } from './LevelCard';
import { PaceCard } from './PaceCard';
import { StagesCard } from './StagesCard';
import { useAfterFirstFrame } from '../../study/useAfterFirstFrame';

export function ProgressScreen() {
  const overview = useQuery(overviewQuery);
  return (
    <Screen title="Progress" width={useLayout().wide ? 'wide' : 'readable'} testID="progress">
      {overview === undefined && <LoadingState />}
      {overview === null && (
        <EmptyState
          icon="download"
          title="Your course is not here yet"
          message="Progress appears when the first download has finished. Dashboard shows how far it is."
        />
      )}
      {overview && <Cards {...overview} />}
    </Screen>
  );
}

function Cards({ groups, level, levelItems, pace }: Overview) {
  const rest = useAfterFirstFrame();
  return (
    <Columns
      left={
        <>
          <StagesCard groups={groups} />
          <LevelCard level={level} levelItems={levelItems} />
          <PaceCard {...pace} />
        </>
      }
      right={
        rest && (
          <>
            <ActivityCard />
            <GradesCard />
          </>
        )
      }
    />
  );
}
