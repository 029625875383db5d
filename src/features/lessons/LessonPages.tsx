import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Item } from '../../state/item';
import type { Batch } from '../../state/lessons';
import { startLessonQuiz } from '../../state/sessions';
import { useApp } from '../../state/useApp';
import { LessonSections } from '../../study/item/ItemSections';
import { SubjectBanner } from '../../study/item/SubjectBanner';
import { useLooseKeys } from '../../study/quiz/useLooseKeys';
import { useNavigator } from '../../study/routes';
import { useBackButton } from '../../study/useBackButton';
import { useOpenQuiz } from '../../study/useOpenQuiz';
import { announce } from '../../ui/announce';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/format';
import { Screen } from '../../ui/Screen';
import { Columns, Row } from '../../ui/Stack';
import { subjectLabel } from '../../ui/SubjectTile';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useContentStyle } from '../../ui/useContentStyle';
import { BatchTiles } from './BatchTiles';
import { useAutoplay } from './useAutoplay';

export const heldBackMessage = (count: number) => `${formatCount(count, 'radical')} held back`;
export const HELD_BACK_ADVICE =
  'The image can’t be loaded just now. The lesson will wait until you are online.';

const KEY_STEPS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

/** A batch, a page at a time. `pages` is never empty. */
export function LessonPages({ pages, batch }: { pages: Item[]; batch: Batch }) {
  const app = useApp();
  const navigator = useNavigator();
  const quiz = useOpenQuiz('replace');
  const content = useContentStyle('wide');
  const [turnedTo, setTurnedTo] = useState(0);
  const index = Math.min(turnedTo, pages.length - 1);
  const page = pages[index];
  const last = index === pages.length - 1;

  function turnTo(next: number) {
    const subject = pages[next]?.subject;
    if (!subject) return;
    setTurnedTo(next);
    announce(subjectLabel(subject, subject.primaryMeaning));
  }
  useAutoplay(page?.subject);
  useBackButton(index > 0 ? () => turnTo(index - 1) : undefined);
  useLooseKeys(key => {
    const step = KEY_STEPS[key];
    if (step) turnTo(index + step);
    return step !== undefined;
  });
  if (!page) return null;

  const header = (
    <SubjectBanner
      subject={page.subject}
      exit={{ icon: 'close', label: 'Leave lessons', onPress: () => navigator.goBack() }}
      title={
        <Text variant="caption" tone="onFill" bold maxFontSizeMultiplier={1.3}>
          {`Lesson ${index + 1} of ${pages.length}`}
        </Text>
      }
    />
  );
  const buttons = (
    <Row wrap>
      <Button
        variant="secondary"
        icon="back"
        label="Back"
        disabled={index === 0}
        onPress={() => turnTo(index - 1)}
      />
      <Button
        grow
        label={last ? 'Start quiz' : 'Next'}
        busy={quiz.opening}
        onPress={() =>
          last
            ? quiz.open(() => startLessonQuiz(app, batch.ids, batch.laterIds))
            : turnTo(index + 1)
        }
      />
    </Row>
  );
  const tiles = (
    <BatchTiles subjects={pages.map(({ subject }) => subject)} current={index} onPress={turnTo} />
  );

  return (
    <Screen
      testID={`lesson-${page.subject.id}`}
      width="wide"
      scroll={false}
      header={header}
      footer={<Columns left={tiles} right={buttons} />}
    >
      <ScrollView
        key={page.subject.id}
        contentContainerStyle={[content, styles.page]}
        keyboardShouldPersistTaps="handled"
      >
        {index === 0 && batch.heldBack > 0 && (
          <Banner
            variant="warning"
            icon="offline"
            message={heldBackMessage(batch.heldBack)}
            detail={HELD_BACK_ADVICE}
          />
        )}
        <LessonSections item={page} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { gap: space.md, paddingTop: space.md } });
