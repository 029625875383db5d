import { SESSION_SIZE, WAYS, type Way } from '../../domain/practice/plan';
import { Card } from '../../ui/Card';
import { RadioList } from '../../ui/Choice';
import { formatNumber } from '../../ui/format';
import { Stepper } from '../../ui/Stepper';
import { WAY_WORDS } from './wording';

interface Props {
  /** Undefined while they are being counted. */
  counts: Record<Way, number> | undefined;
  way: Way;
  size: number;
  onWay: (way: Way) => void;
  onSize: (size: number) => void;
}

export function WayCard({ counts, way, size, onWay, onSize }: Props) {
  const options = WAYS.map(value => ({
    value,
    label: WAY_WORDS[value].label,
    detail: WAY_WORDS[value].detail,
    note: counts ? formatNumber(counts[value]) : '…',
  }));
  return (
    <>
      <Card title="How to be asked" gap="none">
        <RadioList label="How to be asked" options={options} value={way} onChange={onWay} />
      </Card>
      <Card gap="none">
        <Stepper
          label="Session size"
          detail="Least recently asked first"
          min={SESSION_SIZE.least}
          max={SESSION_SIZE.most}
          step={5}
          value={size}
          onChange={onSize}
        />
      </Card>
    </>
  );
}
