import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { measureStroke, STROKE_BOX } from '../../domain/strokes/measureStroke';
import { makeStyles, useTheme } from '../../ui/theme';
import { radius, type Tone } from '../../ui/tokens';
import { useReducedMotion } from '../../ui/useReducedMotion';

const PEN_WIDTH = 4;
const MIDDLE = STROKE_BOX / 2;
const GRID = `M${MIDDLE} 4V${STROKE_BOX - 4}M4 ${MIDDLE}H${STROKE_BOX - 4}`;

/** A stroke takes this long, and longer by its length. The pen then rests. */
const BASE_MS = 140;
const MS_PER_UNIT = 4;
const REST_MS = 140;

interface Props {
  /** KanjiVG's paths, in stroke order. None draws the grid alone. */
  paths: string[];
  /** The side of the square, in points. */
  size: number;
  /** What a screen reader says of the drawing. */
  label: string;
  /** How many strokes, from the first, are in ink. */
  shown: number;
  /** The index of a stroke to draw in colour, as a pen would. A new `take` draws it again. */
  marked?: number;
  take?: number;
  markTone?: Tone;
  /** False leaves out the strokes that are not shown, which are otherwise faint. */
  guide?: boolean;
  /** Called when the marked stroke is complete and the next could begin. */
  onDrawn?: () => void;
}

export function StrokeDiagram(props: Props) {
  const { paths, size, label, shown, marked, take, markTone = 'kanji', guide = true } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const markedPath = marked === undefined ? undefined : paths[marked];
  // Each stroke begins with an absolute move, so one path can hold many.
  const faint = guide ? paths.join('') : '';
  const inked = paths.filter((_, index) => index < shown && index !== marked).join('');
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.paper, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${STROKE_BOX} ${STROKE_BOX}`}>
        <Path d={GRID} stroke={colors.line} strokeWidth={0.7} strokeDasharray="2 2" />
        <G fill="none" strokeWidth={PEN_WIDTH} strokeLinecap="round" strokeLinejoin="round">
          {faint !== '' && <Path d={faint} stroke={colors.line} />}
          {inked !== '' && <Path d={inked} stroke={colors.ink} />}
          {markedPath !== undefined && (
            <PenStroke
              key={`${markedPath} ${take}`}
              path={markedPath}
              color={colors[markTone]}
              onDrawn={props.onDrawn}
            />
          )}
        </G>
      </Svg>
    </View>
  );
}

/** The dot shows where the pen comes down, so that the direction is clear without the motion. */
function PenStroke(props: { path: string; color: string; onDrawn?: () => void }) {
  const { path, color } = props;
  const { length, start } = useMemo(() => measureStroke(path), [path]);
  const duration = BASE_MS + length * MS_PER_UNIT;
  const still = useReducedMotion();
  const [drawn, setDrawn] = useState(0);
  const onDrawn = useEffectEvent(() => props.onDrawn?.());

  useEffect(() => {
    const timer = setTimeout(onDrawn, duration + REST_MS);
    return () => clearTimeout(timer);
  }, [duration]);

  useEffect(() => {
    if (still) return;
    let began: number | undefined;
    let frame = requestAnimationFrame(function draw(time) {
      began ??= time;
      const share = Math.min(1, (time - began) / duration);
      setDrawn(share);
      if (share < 1) frame = requestAnimationFrame(draw);
    });
    return () => cancelAnimationFrame(frame);
  }, [duration, still]);

  return (
    <>
      <Path
        d={path}
        stroke={color}
        strokeDasharray={[length, length + PEN_WIDTH]}
        strokeDashoffset={still ? 0 : length * (1 - drawn)}
      />
      <Circle cx={start[0]} cy={start[1]} r={PEN_WIDTH * 0.8} fill={color} />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  paper: { overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.background },
}));
