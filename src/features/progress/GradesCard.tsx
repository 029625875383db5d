import { sum } from '../../domain/forecast/statistics';
import { knownKanjiQuery } from '../../state/progress';
import { useQuery } from '../../state/useQuery';
import { Card } from '../../ui/Card';
import { formatNumber, formatPercent } from '../../ui/format';
import { Meter } from './Meter';

export function GradesCard() {
  const grades = useQuery(knownKanjiQuery);
  if (!grades) return null;
  const known = sum(grades, grade => grade.known);
  const total = sum(grades, grade => grade.total);
  return (
    <Card
      title="Kanji known"
      trailing="At Guru or above"
      subtitle={`${formatNumber(known)} of all ${formatNumber(total)} Jōyō kanji · ${formatPercent(known / total)}`}
    >
      {grades.map(({ grade, known: value, total: all }) => (
        <Meter
          key={grade}
          label={grade === 'secondary' ? 'Secondary school' : `Grade ${grade}`}
          value={value}
          total={all}
          kind="kanji"
        />
      ))}
    </Card>
  );
}
