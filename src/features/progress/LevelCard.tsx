import type { Overview } from '../../state/progress';
import { CardLink } from '../../study/forecast/CardLink';
import { useNavigator } from '../../study/routes';
import { Card } from '../../ui/Card';
import { KIND_PLURALS } from '../../ui/kindNames';
import { Meter } from './Meter';

export function LevelCard({ level, levelItems }: Pick<Overview, 'level' | 'levelItems'>) {
  const navigator = useNavigator();
  return (
    <Card title={`Level ${level}`} trailing="Reached Guru">
      {levelItems.map(({ kind, passed, total }) => (
        <Meter key={kind} label={KIND_PLURALS[kind]} value={passed} total={total} kind={kind} />
      ))}
      <CardLink label="Browse levels" onPress={() => navigator.navigate('LevelGrid', { level })} />
    </Card>
  );
}
