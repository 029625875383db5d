import type { Dashboard } from '../../state/dashboard';
import { likelyDateQuery } from '../../state/forecast';
import { useSetting } from '../../state/useApp';
import { useQuery } from '../../state/useQuery';
import { OutlookCard } from '../../study/forecast/OutlookCard';
import { StagedTiles } from '../../study/forecast/StagedTiles';
import { useNavigator } from '../../study/routes';
import { formatDate } from '../../ui/format';
import { CardLink } from '../../study/forecast/CardLink';

type Props = Pick<Dashboard, 'outlook' | 'learner' | 'now' | 'decidingKanji'>;

export function LevelUpCard({ outlook, learner, now, decidingKanji }: Props) {
  return (
    <OutlookCard outlook={outlook} learner={learner} now={now}>
      {decidingKanji.length > 0 && <StagedTiles items={decidingKanji} />}
      {'at' in outlook && <LikelyLine now={now} />}
    </OutlookCard>
  );
}

/** Mounted with the figures, so that its date is worked out after them, in a line that is already there. */
function LikelyLine({ now }: { now: number }) {
  const navigator = useNavigator();
  const likely = useQuery(likelyDateQuery, useSetting('studyHours'));
  return (
    <CardLink
      label={likely ? `Likely ${formatDate(likely.at, now)}` : 'Likely date'}
      onPress={() => navigator.navigate('LevelUp')}
    />
  );
}
