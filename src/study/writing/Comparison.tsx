import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { inkPath } from '../../domain/practice/inkPath';
import { describeFault } from '../../domain/strokes/fault';
import type { Point } from '../../domain/strokes/geometry';
import type { WritingVerdict } from '../../domain/strokes/gradeWriting';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatCount } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useAlert } from '../../ui/useAlert';
import { StrokeDiagram } from '../strokes/StrokeDiagram';

const LARGEST = 180;
/** The screen's margins, the card's padding and the gap between the two drawings. */
const TRIM = 2 * space.lg + 2 * space.md + space.sm;

interface Props {
  paths: string[];
  strokes: Point[][];
  verdict: WritingVerdict;
  /** What is said of a drawing that was accepted. */
  praise: string;
  width: number;
}

/** The verdict in one line, and the drawing beside the model with the stroke at fault marked. */
export function Comparison({ paths, strokes, verdict, praise, width }: Props) {
  const size = Math.min(LARGEST, Math.floor((width - TRIM) / 2));
  const drawing = useMemo(() => strokes.map(inkPath), [strokes]);
  // The stroke that a replay has reached. At rest, the model shows the one at fault.
  const [playing, setPlaying] = useState<number>();
  const [take, setTake] = useState(0);

  const fault = verdict.accepted ? null : verdict.fault;
  const drawn = fault && 'drawn' in fault ? fault.drawn : undefined;
  const meant = fault && 'stroke' in fault ? fault.stroke : undefined;
  const marked = playing ?? meant;
  const line = fault ? describeFault(fault) : praise;
  const tone = fault ? 'wrong' : 'correct';

  function playOn() {
    if (playing !== undefined) setPlaying(playing + 1 < paths.length ? playing + 1 : undefined);
  }

  function replay() {
    setPlaying(0);
    setTake(take + 1);
  }

  return (
    <Card gap="xs" style={styles.card}>
      <Row>
        <Icon name={fault ? 'close' : 'check'} tone={tone} />
        <Text {...useAlert(line)} variant="label" tone={tone} style={styles.line}>
          {line}
        </Text>
        <IconButton icon="refresh" label="Replay" tone="ink" keepFocus onPress={replay} />
      </Row>
      <Row justify="center">
        <Captioned caption="Yours">
          <StrokeDiagram
            paths={drawing}
            size={size}
            label={describe('Your drawing', drawing, drawn)}
            shown={drawing.length}
            marked={drawn}
            markTone="wrong"
            take={take}
            guide={false}
          />
        </Captioned>
        <Captioned caption="Model">
          <StrokeDiagram
            paths={paths}
            size={size}
            label={describe('The model', paths, marked)}
            shown={playing === undefined ? paths.length : playing}
            marked={marked}
            markTone="correct"
            take={take}
            onDrawn={playOn}
          />
        </Captioned>
      </Row>
    </Card>
  );
}

function describe(name: string, paths: string[], marked: number | undefined): string {
  const whole = `${name}, ${formatCount(paths.length, 'stroke')}`;
  return marked === undefined ? whole : `${whole}, with stroke ${marked + 1} marked`;
}

function Captioned({ caption, children }: { caption: string; children: ReactNode }) {
  return (
    <Stack gap="xs" align="center">
      {children}
      <Text aria-hidden variant="caption" tone="muted">
        {caption}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.md, paddingVertical: space.sm },
  line: { flex: 1 },
});
