import { useEffect } from 'react';
import type { Feedback } from '../../state/quiz/judge';
import { announce } from '../../ui/announce';
import { Span, Text } from '../../ui/Text';
import { useAlert } from '../../ui/useAlert';

/** What the field's colour and icon cannot say, and the verdict for a screen reader. */
export function VerdictLine({ feedback: { verdict } }: { feedback: Feedback }) {
  const spoken =
    verdict.verdict === 'retry'
      ? verdict.reason
      : verdict.verdict === 'close'
        ? `Correct, spelt ${verdict.matched}`
        : null;
  const alert = useAlert(spoken);
  useEffect(() => {
    if (!spoken) announce(verdict.verdict === 'correct' ? 'Correct' : 'Wrong');
  }, [verdict, spoken]);

  if (verdict.verdict === 'retry') {
    return (
      <Text {...alert} tone="retry" align="center">
        <Span bold>{verdict.reason}</Span>
        {verdict.hint && `\n${verdict.hint}`}
      </Text>
    );
  }
  if (verdict.verdict !== 'close') return null;
  return (
    <Text {...alert} tone="correct" align="center">
      Close enough. It’s spelt <Span bold>{verdict.matched}</Span>
    </Text>
  );
}
