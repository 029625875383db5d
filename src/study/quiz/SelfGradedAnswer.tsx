import type { Facet, Subject } from '../../domain/subject';
import { useApp } from '../../state/useApp';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAlert } from '../../ui/useAlert';
import { useDoubleTap } from './useDoubleTap';
import { useLooseKeys } from './useLooseKeys';

interface Props {
  turn: number;
  facet: Facet;
  subject: Subject;
  revealed: boolean;
  onReveal: () => void;
}

/** Reveals the answer, and takes the learner's word for whether they knew it. */
export function SelfGradedAnswer({ turn, facet, subject, revealed, onReveal }: Props) {
  const { quiz } = useApp();
  const answers = (facet === 'meaning' ? subject.meanings : subject.readings)
    .filter(answer => answer.accepted)
    .map(answer => answer.text)
    .join(facet === 'meaning' ? ', ' : '、');
  const isSecondTap = useDoubleTap();
  const alert = useAlert(revealed ? answers : null);

  function grade(right: boolean) {
    void quiz.grade(turn, right);
    void quiz.moveOn(turn);
  }

  useLooseKeys(key => {
    const isGo = key === 'Enter' || key === ' ';
    if (isGo && isSecondTap()) return true;
    if (!revealed && isGo) onReveal();
    else if (revealed && (isGo || key === '1' || key === '2')) grade(key !== '1');
    else return false;
    return true;
  });

  if (!revealed) return <Button label="Show answer" keepFocus onPress={onReveal} />;
  // The answer takes the button's place, so that a double tap cannot grade it unseen.
  return (
    <Stack>
      <Card>
        <Text {...alert} variant="large" align="center">
          {answers}
        </Text>
      </Card>
      <Row wrap>
        <Button
          label="I was wrong"
          icon="close"
          variant="secondary"
          tone="wrong"
          grow
          keepFocus
          onPress={() => grade(false)}
        />
        <Button
          label="I was right"
          icon="check"
          variant="secondary"
          tone="correct"
          grow
          keepFocus
          onPress={() => grade(true)}
        />
      </Row>
    </Stack>
  );
}
