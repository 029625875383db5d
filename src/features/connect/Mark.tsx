import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

const CHARACTER =
  'M54,28.5 V34 M36.5,41.5 V34.5 H71.5 V41.5 M44.5,42.5 H63 L54.5,49.5 V64.5 Q54.5,68 51,68 H47.5 M36,55.5 H72';

/** The app's icon in the theme's colours: 字 over a line for each kind of subject. */
export function Mark({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="16 16 76 76">
        <Rect x={16} y={16} width={76} height={76} rx={17} fill={colors.surface} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={3.6}>
          <Path d={CHARACTER} stroke={colors.ink} strokeWidth={4.4} />
          <Path d="M37.5,77.5 H41" stroke={colors.radical} />
          <Path d="M46.2,77.5 H53" stroke={colors.kanji} />
          <Path d="M58.2,77.5 H70.5" stroke={colors.vocabulary} />
        </G>
      </Svg>
    </View>
  );
}
