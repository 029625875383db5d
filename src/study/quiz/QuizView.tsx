import { useEffect, useState } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { facetOf } from '../../domain/question';
import type { Prompt, Session } from '../../domain/session/session';
import { kindOf, type Subject } from '../../domain/subject';
import type { Feedback } from '../../state/quiz/judge';
import { useApp, useSetting } from '../../state/useApp';
import { announce } from '../../ui/announce';
import { Banner } from '../../ui/Banner';
import { MAIN, SCROLLS_BY_KEYBOARD } from '../../ui/browserProps';
import { Button } from '../../ui/Button';
import { KeyboardSafe } from '../../ui/KeyboardSafe';
import { glyphLabel } from '../../ui/SubjectGlyph';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useContentStyle } from '../../ui/useContentStyle';
import { useKeyboardHeight } from '../../ui/useKeyboardHeight';
import { useLayout } from '../../ui/useLayout';
import { AddSynonymDialog } from '../item/AddSynonymDialog';
import { ItemSections } from '../item/ItemSections';
import { PermissionBanner } from '../sync/PermissionBanner';
import { useSheet } from '../writing/useSheet';
import { WritingAnswer } from '../writing/WritingAnswer';
import { MixUpCard } from './MixUpCard';
import { PromptCard } from './PromptCard';
import { QuestionLabel, WANTED } from './QuestionLabel';
import { QuizActions } from './QuizActions';
import { QuizHeader } from './QuizHeader';
import { SelfGradedAnswer } from './SelfGradedAnswer';
import { commandFor } from './shortcuts';
import { ShortcutsCard } from './ShortcutsCard';
import { Trailing } from './Trailing';
import { TypedAnswer } from './TypedAnswer';
import { useAfterAnswer } from './useAfterAnswer';
import { useCard } from './useCard';
import { useLooseKeys } from './useLooseKeys';
import { useScrollToTop } from './useScrollToTop';
import { VerdictLine } from './VerdictLine';

/** The card gives way, down to its least, to keep this much in view below it. */
const CARD = { least: 132, reading: 168, most: 372, keptBelow: 232 };
const PANE_SHARE = 0.44;

interface Props {
  session: Session;
  prompt: Prompt;
  subject: Subject;
  turn: number;
  feedback: Feedback | null;
  saveFailed: boolean;
  onLeave: () => void;
}

/** The one view of reviews, lesson quizzes and practice. */
export function QuizView({ session, prompt, subject, turn, feedback, saveFailed, onLeave }: Props) {
  const { quiz } = useApp();
  const styles = useStyles();
  const { fills } = useTheme();
  const content = useContentStyle();
  const { wide, width, height } = useLayout();
  const { top } = useSafeAreaInsets();
  const room = height - top - useKeyboardHeight();
  const scrolling = useScrollToTop(turn);
  const [drawing, setDrawing] = useState(false);
  const heldSheet = useSheet(false, turn);

  const { question } = prompt;
  const facet = question === 'writing' ? null : facetOf(question);
  const selfGraded =
    useSetting('selfGraded') && question === facet && session.plan.policy.purpose !== 'lesson';
  const { open, set, answered, commands, covered } = useCard(session, prompt, turn, feedback);
  const silent = useAfterAnswer(
    subject,
    question,
    turn,
    feedback,
    open.details || open.addingSynonym,
  );

  useEffect(() => {
    if (question === 'meaning' || question === 'reading')
      announce(`${WANTED[question]} of ${glyphLabel(subject)}`);
  }, [turn, question, subject]);

  useLooseKeys(key => {
    if (facet && !selfGraded) return false;
    const command =
      key === 'Enter' && !facet ? () => void quiz.moveOn(turn) : commandFor(key, commands);
    command?.();
    return !!command;
  });

  const needsRoom = !facet || open.comparing || (open.details && !wide);
  const cardHeight = Math.max(
    CARD.least,
    Math.min(needsRoom ? CARD.reading : CARD.most, room - CARD.keptBelow),
  );
  const paneWidth = wide ? Math.round(width * PANE_SHARE) : 0;
  // The status bar's white text runs on over the pane, and needs the card's colour behind it.
  const underStatusBar = { height: top, backgroundColor: fills[kindOf(subject.type)] };
  const details = open.details && (
    <>
      {feedback?.diagnosis && <Banner icon="hint" message={feedback.diagnosis} />}
      <ItemSections
        key={turn}
        subjectId={subject.id}
        covered={covered}
        first={facet ?? undefined}
        inQuiz
      />
    </>
  );

  // On a wide screen the pad takes the pane, since a phone on its side has no room below the card.
  const pad = !facet && (
    <WritingAnswer
      key={turn}
      subject={subject}
      held={heldSheet}
      marked={answered}
      paneWidth={paneWidth}
      onDrawing={setDrawing}
      onGrade={right => void quiz.grade(turn, right)}
    />
  );

  return (
    <KeyboardSafe {...MAIN} style={styles.screen}>
      {wide && <View style={[styles.strip, underStatusBar]} />}
      <View style={styles.quiz}>
        <PromptCard
          subject={subject}
          question={question}
          turn={turn}
          marked={session.mark !== null}
          width={width - paneWidth}
          height={cardHeight}
          header={
            <Trailing>
              <QuizHeader session={session} onLeave={onLeave} onWrapUp={commands.wrapUp} />
            </Trailing>
          }
          onSkip={commands.skip}
        />
        <ScrollView
          {...scrolling}
          scrollEnabled={!drawing}
          // A quick stroke could start a bounce before the pad has had scrolling turned off.
          alwaysBounceVertical={!!facet}
          keyboardShouldPersistTaps="always"
          // A browser would blur the field at any scroll, even the app's own.
          keyboardDismissMode={details && Platform.OS !== 'web' ? 'on-drag' : 'none'}
          contentContainerStyle={[content, styles.content]}
        >
          <QuestionLabel type={subject.type} question={question} />
          {!facet ? (
            !wide && pad
          ) : selfGraded ? (
            <SelfGradedAnswer
              turn={turn}
              facet={facet}
              subject={subject}
              revealed={answered}
              onReveal={() => set({ revealed: true })}
            />
          ) : (
            <TypedAnswer
              turn={turn}
              facet={facet}
              feedback={feedback}
              commands={commands}
              covered={open.addingSynonym}
            />
          )}
          {!facet && answered && <Button label="Next" onPress={() => void quiz.moveOn(turn)} />}
          {saveFailed && (
            <Banner
              variant="error"
              message="That was not saved"
              detail="This device’s storage may be full. Free some space, then try again."
            />
          )}
          {feedback && <VerdictLine feedback={feedback} />}
          <Trailing>
            <QuizActions commands={commands} quiet={!answered} detailsOpen={open.details} />
          </Trailing>
          {silent && (
            <Text variant="caption" tone="muted" align="center">
              Audio unavailable offline
            </Text>
          )}
          {facet && feedback?.mixUp && (
            <MixUpCard
              asked={subject}
              typed={feedback.typed}
              mixUp={feedback.mixUp}
              facet={facet}
              meaningCovered={covered === 'meaning'}
              onCompare={commands.compare}
            />
          )}
          {session.plan.policy.purpose !== 'practice' && <PermissionBanner />}
          {(!wide || pad) && details}
        </ScrollView>
      </View>
      {wide && (
        <ScrollView
          {...SCROLLS_BY_KEYBOARD}
          scrollEnabled={!drawing}
          alwaysBounceVertical={!pad}
          keyboardShouldPersistTaps="handled"
          style={[styles.pane, { width: paneWidth, marginTop: top }]}
          contentContainerStyle={[content, styles.content, styles.inPane]}
        >
          {pad || details || <ShortcutsCard selfGraded={selfGraded} />}
        </ScrollView>
      )}
      {open.addingSynonym && (
        <AddSynonymDialog
          subject={subject}
          initialText={
            facet === 'meaning' && session.mark?.verdict === 'wrong' ? feedback?.typed : undefined
          }
          onClose={() => set({ addingSynonym: false })}
        />
      )}
    </KeyboardSafe>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flexDirection: 'row', backgroundColor: colors.background },
  strip: { position: 'absolute', top: 0, left: 0, right: 0 },
  quiz: { flex: 1 },
  pane: { flexGrow: 0, flexShrink: 0, outlineOffset: -2 },
  content: { gap: space.md, paddingTop: space.md },
  inPane: { paddingTop: space.lg },
}));
