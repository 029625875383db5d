import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Strokes } from '../../state/item';
import { announce } from '../../ui/announce';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatCount } from '../../ui/format';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, TARGET } from '../../ui/tokens';
import { useReducedMotion } from '../../ui/useReducedMotion';
import { StrokeDiagram } from './StrokeDiagram';

const TITLE = 'Stroke order';
const SIZE = 132;

interface Props {
  character: string;
  paths: Strokes;
  /** Offers "Write it". */
  onWrite?: () => void;
}

export function StrokeOrderCard({ character, paths, onWrite }: Props) {
  if (paths === null || paths === 'unreachable') {
    return (
      <Card title={TITLE}>
        <Text tone="muted">
          {paths === null
            ? 'There is no stroke order data for this kanji.'
            : 'The stroke order couldn’t be loaded. Go online, then open the app again.'}
        </Text>
      </Card>
    );
  }
  return <Player character={character} paths={paths} onWrite={onWrite} />;
}

function Player({ character, paths, onWrite }: Props & { paths: string[] }) {
  const count = paths.length;
  const still = useReducedMotion();
  const [chosen, setChosen] = useState<{ stroke: number; playing: boolean; take: number }>();
  const position = chosen ?? { stroke: still ? count : 1, playing: !still, take: 0 };
  const { stroke, playing, take } = position;
  const describe = (at: number) => `Stroke ${at} of ${count}`;

  // It wraps round, so that the step after the finished kanji is its first stroke.
  function step(by: number) {
    const next = ((stroke - 1 + by + count) % count) + 1;
    setChosen({ stroke: next, playing: false, take: take + 1 });
    announce(describe(next));
  }
  const control = { variant: 'secondary', grow: true } as const;

  return (
    <Card testID="stroke-order" style={styles.card}>
      <StrokeDiagram
        paths={paths}
        size={SIZE}
        label={`${character}, ${formatCount(count, 'stroke')}`}
        shown={stroke}
        marked={stroke - 1}
        take={take}
        onDrawn={() => {
          if (playing && stroke < count) setChosen({ ...position, stroke: stroke + 1 });
        }}
      />
      <Stack gap="xs" justify="space-between" style={styles.controls}>
        <View>
          <Text variant="heading" heading={2}>
            {TITLE}
          </Text>
          <Text variant="caption" tone="muted">
            {describe(stroke)}
          </Text>
        </View>
        <Stack gap="xs">
          <Row gap="xs">
            <IconButton {...control} icon="back" label="Previous stroke" onPress={() => step(-1)} />
            <IconButton
              {...control}
              icon="refresh"
              label="Replay"
              onPress={() => setChosen({ stroke: 1, playing: true, take: take + 1 })}
            />
            <IconButton {...control} icon="forward" label="Next stroke" onPress={() => step(1)} />
          </Row>
          {onWrite && <Button variant="secondary" label="Write it" onPress={onWrite} />}
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  controls: { flexGrow: 1, flexBasis: 3 * TARGET + 2 * space.xs },
});
