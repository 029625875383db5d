import { memo, useEffect, useRef, useState } from 'react';
import { PanResponder, Platform, StyleSheet, View } from 'react-native';
import type { GestureResponderEvent, ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { inkPath } from '../../domain/practice/inkPath';
import { distance, type Point } from '../../domain/strokes/geometry';
import { STROKE_BOX } from '../../domain/strokes/measureStroke';
import { browserProps } from '../../ui/browserProps';
import { formatCount } from '../../ui/format';
import { ownTouches } from '../../ui/ownTouches';
import { makeStyles, useTheme } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { StrokeDiagram } from '../strokes/StrokeDiagram';

const INK_WIDTH = 3.4;
/** Of the 109-unit square. A smaller move is tremor, and not worth a frame. */
const LEAST_MOVE = 0.6;

interface Props {
  size: number;
  /** The strokes to show faintly under the ink, if any. */
  guide: string[];
  /** In the square of the bundled strokes, whatever the pad's size. */
  strokes: Point[][];
  onStroke: (stroke: Point[]) => void;
  /**
   * A ScrollView around the pad must stop scrolling meanwhile: on iOS it gives way only to a
   * responder outside itself. A browser needs no such help, and is never told.
   */
  onDrawing: (drawing: boolean) => void;
}

export function Pad({ size, guide, strokes, onStroke, onDrawing }: Props) {
  const guided = guide.length > 0 ? ' with a guide' : '';
  return (
    <View style={styles.pad}>
      <StrokeDiagram
        paths={guide}
        shown={0}
        size={size}
        label={`Writing pad${guided}, ${formatCount(strokes.length, 'stroke')} drawn`}
      />
      <Ink size={size} strokes={strokes} />
      <Pen size={size} onStroke={onStroke} onDrawing={onDrawing} />
    </View>
  );
}

/** Takes the touches and draws the stroke under way, so that a move renders nothing else. */
function Pen(props: Pick<Props, 'size' | 'onStroke' | 'onDrawing'>) {
  const { surface } = useStyles();
  const [wet, setWet] = useState<Point[] | null>(null);
  const latest = useRef(props);
  latest.current = props;

  const [{ panHandlers, lift }] = useState(() => {
    let pen: { finger: unknown; corner: Point; points: Point[] } | null = null;

    function hold(drawing: boolean) {
      if (Platform.OS !== 'web') latest.current.onDrawing(drawing);
    }
    function lift() {
      if (pen) hold(false);
      pen = null;
      setWet(null);
    }
    /** Says whether the event was about the finger that is drawing. */
    function follow({ nativeEvent }: GestureResponderEvent): boolean {
      const touch = nativeEvent.changedTouches.find(({ identifier }) => identifier === pen?.finger);
      if (!pen || !touch) return false;
      const scale = STROKE_BOX / latest.current.size;
      const point: Point = [
        (touch.pageX - pen.corner[0]) * scale,
        (touch.pageY - pen.corner[1]) * scale,
      ];
      const last = pen.points[pen.points.length - 1];
      if (!last || distance(last, point) >= LEAST_MOVE) {
        pen.points = [...pen.points, point];
        setWet(pen.points);
      }
      return true;
    }

    const responder = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant(event) {
        // Only the first location is sure to be the pad's: Android measures later ones from
        // whichever view the finger has reached.
        const { identifier, pageX, pageY, locationX, locationY } = event.nativeEvent;
        pen = { finger: identifier, corner: [pageX - locationX, pageY - locationY], points: [] };
        hold(true);
        follow(event);
      },
      onPanResponderMove: event => void follow(event),
      onPanResponderEnd(event) {
        if (!follow(event) || !pen) return;
        latest.current.onStroke(pen.points);
        lift();
      },
      onPanResponderRelease: lift,
      onPanResponderTerminate: lift,
    });
    return { panHandlers: responder.panHandlers, lift };
  });
  useEffect(() => lift, [lift]);

  return (
    <>
      <Ink size={props.size} strokes={wet ? [wet] : []} />
      <View
        ref={ownTouches}
        testID="writing-pad"
        {...panHandlers}
        style={[surface, NO_BROWSER_GESTURES]}
      />
    </>
  );
}

function Ink({ size, strokes }: Pick<Props, 'size' | 'strokes'>) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={size} height={size} viewBox={`0 0 ${STROKE_BOX} ${STROKE_BOX}`}>
        {strokes.map((points, index) => (
          <InkStroke key={index} points={points} />
        ))}
      </Svg>
    </View>
  );
}

const InkStroke = memo(function InkStroke({ points }: { points: Point[] }) {
  const { colors } = useTheme();
  return (
    <Path
      d={inkPath(points)}
      fill="none"
      stroke={colors.ink}
      strokeWidth={INK_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

const NO_BROWSER_GESTURES = browserProps({
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'crosshair',
}) as ViewStyle | undefined;

const styles = StyleSheet.create({ pad: { alignSelf: 'center' } });

const useStyles = makeStyles(({ colors }) => ({
  surface: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
}));
