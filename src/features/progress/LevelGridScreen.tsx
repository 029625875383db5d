import { useState } from 'react';
import { lastLevelQuery, levelGridQuery } from '../../state/progress';
import { useQuery } from '../../state/useQuery';
import { useNavigator, useParams } from '../../study/routes';
import { Button, IconButton } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { KindCards } from './KindCards';
import { NumberGrid } from './NumberGrid';

export function LevelGridScreen() {
  const navigator = useNavigator();
  const [level, setLevel] = useState(useParams('LevelGrid').level);
  const [choosing, setChoosing] = useState(false);
  const lastLevel = useQuery(lastLevelQuery) ?? level;
  const kinds = useQuery(levelGridQuery, level);

  function choose(chosen: number) {
    setLevel(chosen);
    setChoosing(false);
  }

  return (
    <Screen
      title={`Level ${level}`}
      onBack={navigator.goBack}
      width="wide"
      footer={
        <Row>
          <IconButton
            icon="back"
            label="Previous level"
            variant="secondary"
            disabled={level <= 1}
            onPress={() => setLevel(level - 1)}
          />
          <Button grow label="Choose level" variant="secondary" onPress={() => setChoosing(true)} />
          <IconButton
            icon="forward"
            label="Next level"
            variant="secondary"
            disabled={level >= lastLevel}
            onPress={() => setLevel(level + 1)}
          />
        </Row>
      }
    >
      {kinds ? <KindCards kinds={kinds} /> : <LoadingState />}
      {kinds?.length === 0 && (
        <EmptyState
          icon="lock"
          title="Nothing to show on this level"
          message="Choose another level below."
        />
      )}
      {choosing && (
        <Dialog title="Choose level" onClose={() => setChoosing(false)}>
          <NumberGrid
            label="Level"
            role="radio"
            columns={5}
            options={Array.from({ length: lastLevel }, (_, index) => index + 1).map(value => ({
              value,
              text: String(value),
              label: `Level ${value}`,
              chosen: value === level,
            }))}
            onPress={choose}
          />
        </Dialog>
      )}
    </Screen>
  );
}
