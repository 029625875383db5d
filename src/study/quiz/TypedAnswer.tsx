import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Animated, View } from 'react-native';
import { kanaAsTyped } from '../../domain/kana/kanaAsTyped';
import type { Facet } from '../../domain/subject';
import type { Feedback } from '../../state/quiz/judge';
import { useApp, useSetting } from '../../state/useApp';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { makeStyles, useTheme } from '../../ui/theme';
import { radius, space, TARGET } from '../../ui/tokens';
import { useLayout } from '../../ui/useLayout';
import { answerFontSize } from './answerFontSize';
import { AnswerInput } from './AnswerInput';
import { commandFor, type Commands } from './shortcuts';
import { useDoubleTap } from './useDoubleTap';
import { useDraft } from './useDraft';
import { useLeftover } from './useLeftover';
import { useLooseKeys } from './useLooseKeys';
import { useShake } from './useShake';

const LOOKS = {
  correct: { tone: 'correct', icon: 'check', label: 'Correct' },
  close: { tone: 'correct', icon: 'check', label: 'Correct' },
  wrong: { tone: 'wrong', icon: 'close', label: 'Wrong' },
} as const;

interface Props {
  turn: number;
  facet: Facet;
  feedback: Feedback | null;
  commands: Commands;
  /** A dialog is over the card, and has the keyboard. */
  covered: boolean;
}

/** The answer field. It stays mounted from card to card, so that the keyboard stays up. */
export function TypedAnswer({ turn, facet, feedback, commands, covered }: Props) {
  const { quiz } = useApp();
  const styles = useStyles();
  const { colors } = useTheme();
  const japaneseKeyboard = useSetting('japaneseKeyboard');
  const input = useRef<{ focus(): void }>(null);
  const isSecondTap = useDoubleTap();
  const { width } = useLayout();
  const { draft, isLeaving, write, moveOn } = useDraft(turn);

  const verdict = feedback?.verdict.verdict;
  const look = verdict && verdict !== 'retry' ? LOOKS[verdict] : null;
  const convert = facet === 'reading' && !japaneseKeyboard && !look;
  const drafted = draft?.early && convert ? kanaAsTyped(draft.text) : (draft?.text ?? '');
  const text = look && feedback && (draft?.turn ?? turn) === turn ? feedback.typed : drafted;
  const leftover = useLeftover(turn, text);
  const shake = useShake(verdict === 'retry' ? feedback : null);

  const inView = useIsFocused() && !covered;
  useEffect(() => {
    if (inView) input.current?.focus();
  }, [inView, turn]);

  const obeyEarlyShortcut = useEffectEvent(() => {
    const command = draft?.early && commandFor(draft.text, commands);
    if (!command) return;
    write('');
    command();
  });
  useEffect(() => obeyEarlyShortcut(), [turn]);

  function enter(typed: string) {
    // A card that has yet to be seen cannot be answered. The keys wait for it in the field.
    if (isLeaving()) return;
    if (!look) return void quiz.submit(turn, typed);
    leftover.leave();
    void moveOn(text).then(moved => moved || leftover.stay());
  }

  function change(next: string) {
    if (isLeaving()) return write(next);
    if (look) {
      // A marked answer cannot be edited, so a key is a command. Deleting is Undo.
      const added = next.split('').find((key, index) => key !== text[index]);
      return (next.length < text.length ? commands.undo : commandFor(added ?? '', commands))?.();
    }
    const command = text === '' ? commandFor(next, commands) : undefined;
    if (command) command();
    else write(next);
  }

  function press() {
    // It would carry off the mark unseen.
    if (isSecondTap() && look) return;
    enter(text);
  }

  useLooseKeys(key => {
    if (key === 'Enter') enter(text);
    // Typing goes to the field, wherever the focus had strayed.
    if (key === 'Enter' || (key.length === 1 && key !== ' ')) input.current?.focus();
    return key === 'Enter';
  });

  const tone = look?.tone ?? (verdict === 'retry' ? 'retry' : 'ink');
  return (
    <Animated.View style={[styles.frame, { borderColor: colors[tone] }, shake]}>
      <View style={styles.mark}>
        {look && (
          <View accessible role="img" aria-label={look.label}>
            <Icon name={look.icon} tone={look.tone} size={22} />
          </View>
        )}
      </View>
      <AnswerInput
        ref={input}
        value={text}
        placeholder={facet === 'reading' ? 'かな' : 'English'}
        color={colors[look?.tone ?? 'ink']}
        fontSize={answerFontSize(text, width)}
        japanese={facet === 'reading'}
        convert={convert}
        anyKeyboard={japaneseKeyboard}
        withoutLeftover={leftover.strip}
        onChange={change}
        onSubmit={enter}
      />
      <IconButton
        icon="submit"
        label={look ? 'Next' : 'Submit'}
        variant="primary"
        keepFocus
        onPress={press}
      />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs + 2,
    borderWidth: 2,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  mark: { width: TARGET, alignItems: 'center' },
}));
