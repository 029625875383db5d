import { useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { kindOf, type SubjectBrief } from '../../domain/subject';
import { IconButton } from '../../ui/Button';
import { KIND_NAMES } from '../../ui/kindNames';
import { Row } from '../../ui/Stack';
import { SubjectGlyph } from '../../ui/SubjectGlyph';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { radius, space, TARGET } from '../../ui/tokens';
import { useColumnStyle } from '../../ui/useContentStyle';
import { useLayout } from '../../ui/useLayout';
import { useNavigator } from '../routes';

/** By the number of characters. A longer word goes above its meaning, and not beside it. */
const GLYPH_SIZES = [84, 60, 44];
const LONG_WORD_SIZE = 44;
/** Under this height, the banner leaves more of the screen to the cards. */
const SHORT_SCREEN = 660;
/** A phone on its side has room for one line, whatever the word. */
const SIDEWAYS_PHONE = 480;
const NARROWEST_PANE = 360;

interface Props {
  /** Until there is one, the banner has no colour. */
  subject?: SubjectBrief;
  /** The subject is a moment away. */
  loading?: boolean;
  /** A line under the reading. */
  note?: string;
  /** At the top of a screen, the way out. Without one, the banner is a card in a pane. */
  exit?: { icon: 'back' | 'close'; label: string; onPress: () => void };
  /** Beside the way out. */
  title?: ReactNode;
}

/** A subject's characters, meaning and reading, on the colour of its kind. */
export function SubjectBanner({ subject, loading, note, exit, title }: Props) {
  const styles = useStyles();
  const { fills, scheme } = useTheme();
  const navigator = useNavigator();
  const column = useColumnStyle('wide');
  const { top } = useSafeAreaInsets();
  const kind = subject && kindOf(subject.type);
  // The screen opens with light text in the status bar. Each change renders the navigator again.
  const isPale = !!exit && !kind && !loading && scheme === 'light';
  useLayoutEffect(() => {
    if (!isPale) return;
    navigator.setOptions({ statusBarStyle: 'dark' });
    return () => navigator.setOptions({ statusBarStyle: 'light' });
  }, [navigator, isPale]);

  return (
    <View
      style={[
        exit ? [styles.top, { paddingTop: top + space.xs }] : styles.card,
        kind && { backgroundColor: fills[kind] },
      ]}
    >
      <View style={exit && column}>
        <Row justify="space-between" style={exit && styles.bar}>
          <Row gap="xs">
            {exit && <IconButton {...exit} tone={kind ? 'onFill' : 'ink'} style={styles.exit} />}
            {title}
          </Row>
          {kind && (
            <Text variant="caption" tone="onFill" bold maxFontSizeMultiplier={1.3}>
              {`${KIND_NAMES[kind]} · Level ${subject.level}`}
            </Text>
          )}
        </Row>
        {subject && <Names subject={subject} note={note} inPane={!exit} />}
      </View>
    </View>
  );
}

function Names(props: { subject: SubjectBrief; note?: string; inPane: boolean }) {
  const { subject, note, inPane } = props;
  const styles = useStyles();
  const { width, height } = useLayout();
  const short = height < SHORT_SCREEN;
  const oneLine = height < SIDEWAYS_PHONE && width > height;
  const beside = oneLine
    ? LONG_WORD_SIZE
    : GLYPH_SIZES[[...(subject.characters ?? ' ')].length - 1];
  return (
    <View style={[styles.names, beside !== undefined && styles.beside]}>
      <SubjectGlyph
        subject={subject}
        tone="onFill"
        size={Math.round((beside ?? LONG_WORD_SIZE) * (short ? 0.8 : 1))}
        fitWidth={(inPane ? NARROWEST_PANE : width) - 2 * space.xl}
      />
      <View style={[beside !== undefined && styles.words, oneLine && styles.line]}>
        <Text
          variant={short || subject.primaryMeaning.length > 14 ? 'title' : 'display'}
          tone="onFill"
          heading={inPane ? 2 : 1}
          maxFontSizeMultiplier={1.3}
        >
          {subject.primaryMeaning}
        </Text>
        {subject.primaryReading !== null && (
          <Text japanese variant="large" tone="onFill" maxFontSizeMultiplier={1.3}>
            {subject.primaryReading}
          </Text>
        )}
        {note !== undefined && (
          <Text variant="caption" tone="onFill" maxFontSizeMultiplier={1.5}>
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  top: {
    paddingBottom: space.md,
    borderBottomLeftRadius: space.xl,
    borderBottomRightRadius: space.xl,
  },
  card: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.card },
  bar: { minHeight: TARGET },
  exit: { marginLeft: -space.md },
  names: { paddingHorizontal: space.xs },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.lg },
}));
