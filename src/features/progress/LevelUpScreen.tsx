import { levelUpQuery } from '../../state/levelUp';
import { useNow } from '../../state/useApp';
import { useQuery } from '../../state/useQuery';
import { OutlookCard } from '../../study/forecast/OutlookCard';
import { useNavigator } from '../../study/routes';
import { LoadingState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Columns } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';
import { DecidingReviewsCard, HoldingLessonsCard } from './DeciderCards';
import { LikelyCard } from './LikelyCard';
import { StudyHoursCard } from './StudyHoursCard';

export function LevelUpScreen() {
  const navigator = useNavigator();
  const now = useNow();
  const { wide } = useLayout();
  const levelUp = useQuery(levelUpQuery);
  return (
    <Screen title="Level-up" onBack={navigator.goBack} width={wide ? 'wide' : 'readable'}>
      {levelUp ? (
        <Columns
          left={
            <>
              {'at' in levelUp.outlook && <LikelyCard now={now} />}
              <OutlookCard outlook={levelUp.outlook} learner={levelUp.learner} now={now}>
                {levelUp.provisional && (
                  <Text variant="caption" tone="muted">
                    Dates count your results that are waiting to upload. Stages change once the
                    service has them.
                  </Text>
                )}
              </OutlookCard>
              <HoldingLessonsCard lessons={levelUp.lessons} />
            </>
          }
          right={
            <>
              <DecidingReviewsCard reviews={levelUp.reviews} now={now} />
              <StudyHoursCard />
            </>
          }
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
