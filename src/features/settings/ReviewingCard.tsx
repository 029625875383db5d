import { useState } from 'react';
import { REVIEW_SORTS, SORT_OPTIONS, type ReviewSort } from '../../domain/session/reviewSetup';
import { Card } from '../../ui/Card';
import { RadioList } from '../../ui/Choice';
import { Dialog } from '../../ui/Dialog';
import { ListRow } from '../../ui/ListRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { useSettings } from './useSettings';

export function ReviewingCard() {
  const setting = useSettings();
  const [choosing, setChoosing] = useState(false);
  const sort = setting('defaultSort');

  function choose(value: ReviewSort) {
    sort.onChange(value);
    setChoosing(false);
  }

  return (
    <Card title="Reviews" gap="none">
      <ListRow
        label="Default sort"
        detail={REVIEW_SORTS[sort.value]}
        onPress={() => setChoosing(true)}
      />
      <SwitchRow
        label="Japanese keyboard"
        detail="Type readings with your own keyboard"
        {...setting('japaneseKeyboard')}
      />
      <SwitchRow
        label="Move on by itself"
        detail="After an exactly right answer"
        {...setting('autoAdvance')}
      />
      <SwitchRow
        label="Self-graded reviews"
        detail="Reveal, then say right or wrong"
        {...setting('selfGraded')}
      />
      {choosing && (
        <Dialog title="Default sort" onClose={() => setChoosing(false)}>
          <RadioList label="Sorts" options={SORT_OPTIONS} value={sort.value} onChange={choose} />
        </Dialog>
      )}
    </Card>
  );
}
