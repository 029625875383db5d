import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  addStroke,
  blankSheet,
  check,
  isTraced,
  nextSheet,
  takeBack,
  toggleGuide,
} from '../../domain/practice/sheet';
import type { Strokes } from '../../state/item';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { LoadingState } from '../../ui/EmptyState';
import { Row, Stack } from '../../ui/Stack';
import { space } from '../../ui/tokens';
import { useLayout } from '../../ui/useLayout';
import { Comparison } from './Comparison';
import { Pad } from './Pad';
import type { HeldSheet } from './useSheet';

const PAD = { least: 160, most: 392 };

interface Props extends HeldSheet {
  /** Undefined while they load. */
  paths: Strokes | undefined;
  /** The width to fill, margins included. */
  width: number;
  /** The height that the rest of the screen and the pad's own buttons need. */
  reserved: number;
  onDrawing: (drawing: boolean) => void;
  /** In a quiz, the first drawing from memory is the answer. */
  quiz?: { marked: boolean; onGrade: (right: boolean) => void };
}

/** The pad, its tools and its verdict. */
export function Writing({ paths, ...props }: Props) {
  if (paths === undefined) return <LoadingState />;
  if (paths === null) return <Banner message="There is no stroke data for this kanji" />;
  if (paths === 'unreachable') {
    return (
      <Banner
        variant="error"
        message="The strokes couldn’t be loaded"
        detail="Go online, then open the app again."
      />
    );
  }
  return <Desk paths={paths} {...props} />;
}

function Desk({
  paths,
  sheet,
  setSheet,
  width,
  reserved,
  onDrawing,
  quiz,
}: Props & { paths: string[] }) {
  const { height } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const room = Math.min(width - 2 * space.lg, height - top - bottom - reserved);
  const size = Math.max(PAD.least, Math.min(PAD.most, room));

  const { strokes, guide, verdict } = sheet;
  const traced = isTraced(sheet);
  const counts = quiz && !traced;

  function submit() {
    const checked = check(sheet, paths);
    setSheet(() => checked);
    if (counts) quiz.onGrade(!!checked.verdict?.accepted);
  }

  // An answer that could not be saved stays on the pad, to be checked again.
  if (verdict && (!counts || quiz.marked)) {
    const praise = !traced
      ? 'Right, from memory.'
      : quiz
        ? 'Well traced. It counts once you write it from memory.'
        : 'Well traced.';
    const again = !verdict.accepted ? 'Try again' : traced ? 'Now from memory' : 'Write it again';
    return (
      <Stack gap="sm">
        <Comparison {...{ paths, strokes, verdict, praise, width }} />
        {!counts && <Button label={again} onPress={() => setSheet(nextSheet)} />}
      </Stack>
    );
  }

  const tool = { variant: 'secondary', disabled: strokes.length === 0 } as const;
  return (
    <Stack gap="sm" style={styles.desk}>
      <Pad
        size={size}
        guide={guide ? paths : []}
        strokes={strokes}
        onStroke={stroke => setSheet(current => addStroke(current, stroke))}
        onDrawing={onDrawing}
      />
      <Row wrap>
        <IconButton
          {...tool}
          icon="undo"
          label="Take back a stroke"
          onPress={() => setSheet(takeBack)}
        />
        <IconButton
          {...tool}
          icon="trash"
          label="Clear"
          onPress={() => setSheet(() => blankSheet(guide))}
        />
        <Button
          variant="secondary"
          label={guide ? 'Hide guide' : 'Show guide'}
          onPress={() => setSheet(toggleGuide)}
        />
        {/* Offered from the first stroke on, so that it never hints at how many there are. */}
        <Button label="Check" grow disabled={tool.disabled} onPress={submit} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  desk: { width: '100%', maxWidth: PAD.most, alignSelf: 'center' },
});
