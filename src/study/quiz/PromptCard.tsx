import type { ReactNode } from 'react';
import { Animated, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Question } from '../../domain/question';
import { kindOf, type Subject } from '../../domain/subject';
import { browserProps, KEEP_FOCUS } from '../../ui/browserProps';
import { ownTouches } from '../../ui/ownTouches';
import { SubjectGlyph } from '../../ui/SubjectGlyph';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { ListenButton } from './ListenButton';
import { usePullToSkip } from './usePullToSkip';

const LARGEST_PROMPT = 112;
/** What the header and the handle take of the card's height. */
const TRIM = 72;
const GLYPH_LINE_HEIGHT = 1.35;

interface Props {
  subject: Subject;
  question: Question;
  turn: number;
  marked: boolean;
  width: number;
  /** Below the status bar. */
  height: number;
  header: ReactNode;
  onSkip?: () => void;
}

export function PromptCard({
  subject,
  question,
  turn,
  marked,
  width,
  height,
  header,
  onSkip,
}: Props) {
  const styles = useStyles();
  const { fills } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const { panHandlers, follow } = usePullToSkip(onSkip);
  const size = Math.min(LARGEST_PROMPT, Math.floor((height - TRIM) / GLYPH_LINE_HEIGHT));
  const margin = space.lg + Math.max(left, right);
  const frame = {
    backgroundColor: fills[kindOf(subject.type)],
    minHeight: top + height,
    paddingTop: top + space.xs,
    paddingHorizontal: margin,
  };
  // Once a question that hides the characters is answered, they are what there is to learn.
  const showsCharacters = marked || question === 'meaning' || question === 'reading';
  return (
    <View
      ref={ownTouches}
      testID={`prompt-${subject.id}-${question}`}
      {...panHandlers}
      {...KEEP_FOCUS}
      style={[styles.card, NO_BROWSER_GESTURES, frame]}
    >
      {header}
      <Animated.View style={[styles.prompt, follow]}>
        {showsCharacters ? (
          <SubjectGlyph subject={subject} size={size} tone="onFill" fitWidth={width - 2 * margin} />
        ) : question === 'listening' ? (
          <ListenButton key={turn} subject={subject} size={size} />
        ) : (
          <Clue subject={subject} question={question} />
        )}
      </Animated.View>
      <View style={[styles.handle, !onSkip && styles.unseen]} />
    </View>
  );
}

/** The English, with what tells it from its near-synonyms. */
function Clue({ subject, question }: Pick<Props, 'subject' | 'question'>) {
  const others = subject.meanings
    .filter(meaning => meaning.accepted && !meaning.primary)
    .map(meaning => meaning.text);
  const aside = question === 'writing' ? subject.primaryReading : subject.partsOfSpeech.join(', ');
  return (
    <>
      <Text variant="display" tone="onFill" align="center" maxFontSizeMultiplier={1.3}>
        {subject.primaryMeaning}
      </Text>
      <Text tone="onFill" align="center" maxFontSizeMultiplier={1.3}>
        {[others.slice(0, 3).join(', '), aside].filter(Boolean).join(' · ')}
      </Text>
    </>
  );
}

const NO_BROWSER_GESTURES = browserProps({ touchAction: 'none', userSelect: 'none' }) as
  ViewStyle | undefined;

const useStyles = makeStyles(({ colors }) => ({
  card: {
    paddingBottom: space.sm,
    borderBottomLeftRadius: space.xl,
    borderBottomRightRadius: space.xl,
  },
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: `${colors.onFill}80`,
  },
  unseen: { opacity: 0 },
}));
