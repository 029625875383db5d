import { SUBJECT_KINDS } from '../../domain/subject';
import type { Dashboard } from '../../state/dashboard';
import { startReviews } from '../../state/sessions';
import { useApp } from '../../state/useApp';
import { useNavigator } from '../../study/routes';
import { useOpenQuiz } from '../../study/useOpenQuiz';
import { SegmentedBar } from '../../ui/Bars';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatEstimate } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { KIND_PLURALS } from '../../ui/kindNames';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { Count } from './Count';
import { ResumeOffer } from './ResumeOffer';
import { describeNothingDue } from './wording';

type Props = Pick<Dashboard, 'due' | 'nextAt' | 'nextAwaitsUpload' | 'now'>;

export function ReviewsCard({ due, nextAt, nextAwaitsUpload, now }: Props) {
  const app = useApp();
  const navigator = useNavigator();
  const { fills } = useTheme();
  const { opening, open } = useOpenQuiz();

  if (due.count === 0) {
    return (
      <Card>
        <Row gap="md">
          <Icon name="done" size={24} tone="muted" />
          <Text variant="heading" heading={2}>
            {nextAwaitsUpload
              ? 'No reviews due — more once your results upload'
              : describeNothingDue(nextAt, now)}
          </Text>
        </Row>
      </Card>
    );
  }

  return (
    <Card>
      <Row wrap align="baseline" justify="space-between">
        <Count count={due.count} noun="review" variant="figure" />
        <Text variant="caption" tone="muted">
          {formatEstimate(due.time)}
        </Text>
      </Row>
      <SegmentedBar
        label={SUBJECT_KINDS.map(kind => `${KIND_PLURALS[kind]}: ${due.byKind[kind]}`).join(', ')}
        segments={SUBJECT_KINDS.map(kind => ({ value: due.byKind[kind], color: fills[kind] }))}
      />
      <Row wrap>
        <Button
          grow
          label="Start reviews"
          busy={opening}
          onPress={() => open(() => startReviews(app))}
        />
        <Button
          label="Set up"
          icon="settings"
          variant="secondary"
          onPress={() => navigator.navigate('ReviewSetup')}
        />
      </Row>
      <ResumeOffer purpose="review" />
    </Card>
  );
}
