import {
  countOf,
  sizeOf,
  titleOf,
  type PracticeSet,
  type SetSizes,
} from '../../domain/practice/sets';
import { Card } from '../../ui/Card';
import { RadioList } from '../../ui/Choice';
import { formatNumber } from '../../ui/format';
import { Stepper } from '../../ui/Stepper';
import { SwitchRow } from '../../ui/SwitchRow';
import { SET_WORDS, SOON } from './wording';

interface Props {
  sets: PracticeSet[];
  sizes: SetSizes;
  set: PracticeSet;
  includeDue: boolean;
  highestLevel: number;
  onSet: (name: PracticeSet['name']) => void;
  onLevel: (level: number) => void;
  onIncludeDue: (includeDue: boolean) => void;
}

export function SetCard({ sets, sizes, set, includeDue, highestLevel, ...change }: Props) {
  const { all, dueSoon } = sizeOf(set, sizes);
  const options = sets.map(each => ({
    value: each.name,
    label: each.name === 'level' ? 'One level' : titleOf(each),
    detail: each === set ? SET_WORDS[set.name][all > 0 ? 'holds' : 'empty'] : undefined,
    note: formatNumber(countOf(sizeOf(each, sizes), includeDue)),
  }));
  return (
    <>
      <Card title="What to practise" gap="none">
        <RadioList
          label="What to practise"
          options={options}
          value={set.name}
          onChange={change.onSet}
        />
        {set.name === 'level' && (
          <Stepper
            label="Level"
            min={1}
            max={highestLevel}
            value={set.level}
            onChange={change.onLevel}
          />
        )}
      </Card>
      {dueSoon > 0 && (
        <Card gap="none">
          <SwitchRow
            label={`Include ${formatNumber(dueSoon)} due ${SOON}`}
            detail={
              includeDue
                ? 'Practising now makes the review an easier test'
                : 'Left out, so as not to spoil the review'
            }
            value={includeDue}
            onChange={change.onIncludeDue}
          />
        </Card>
      )}
    </>
  );
}
