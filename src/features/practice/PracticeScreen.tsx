import { useState, type ReactNode } from 'react';
import { SESSION_SIZE, type Way } from '../../domain/practice/plan';
import {
  countOf,
  firstFilled,
  sizeOf,
  STANDING_SETS,
  type Chosen,
  type PracticeSet,
  type SetSizes,
} from '../../domain/practice/sets';
import { setSizesQuery, waysQuery } from '../../state/practice';
import { useLearner } from '../../state/useApp';
import { useQuery } from '../../state/useQuery';
import { useNavigator, useParams } from '../../study/routes';
import { LoadingState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Columns } from '../../ui/Stack';
import { SetCard } from './SetCard';
import { StartPractice } from './StartPractice';
import { WayCard } from './WayCard';

export function PracticeScreen() {
  const chosen = useParams('Practice')?.chosen;
  const sizes = useQuery(setSizesQuery, chosen?.subjectIds ?? []);
  if (sizes) return <Setup sizes={sizes} chosen={chosen} />;
  return (
    <Frame>
      <LoadingState />
    </Frame>
  );
}

function Setup({ sizes, chosen }: { sizes: SetSizes; chosen?: Chosen }) {
  const learner = useLearner();
  const highestLevel = learner ? Math.min(learner.level, learner.maxLevelGranted) : 1;
  const [name, setName] = useState<PracticeSet['name']>(chosen ? 'chosen' : firstFilled(sizes));
  const [level, setLevel] = useState(highestLevel);
  const [includeDue, setIncludeDue] = useState(false);
  const [way, setWay] = useState<Way>('review');
  const [size, setSize] = useState(
    Math.min(SESSION_SIZE.most, Math.max(SESSION_SIZE.usual, sizes.chosen.all)),
  );

  const oneLevel: PracticeSet = { name: 'level', level };
  const sets: PracticeSet[] = [
    ...(chosen ? [{ name: 'chosen' as const, ...chosen }] : []),
    ...STANDING_SETS.map(standing => ({ name: standing })),
    oneLevel,
  ];
  const set = sets.find(each => each.name === name) ?? oneLevel;
  const counts = useQuery(waysQuery, set, includeDue);
  const extent = sizeOf(set, sizes);

  return (
    <Frame
      footer={
        <StartPractice
          setup={{ set, includeDue, way, size }}
          extent={extent}
          suited={way === 'review' ? countOf(extent, includeDue) : counts?.[way]}
        />
      }
    >
      <Columns
        left={
          <SetCard
            {...{ sets, sizes, set, includeDue, highestLevel }}
            onSet={setName}
            onLevel={setLevel}
            onIncludeDue={setIncludeDue}
          />
        }
        right={<WayCard counts={counts} way={way} size={size} onWay={setWay} onSize={setSize} />}
      />
    </Frame>
  );
}

function Frame(props: { footer?: ReactNode; children: ReactNode }) {
  const navigator = useNavigator();
  return (
    <Screen
      title="Practice"
      subtitle="Works offline, and sends nothing to WaniKani"
      onBack={navigator.goBack}
      width="wide"
      {...props}
    />
  );
}
