import { useState } from 'react';
import { matching } from '../../domain/session/plans';
import {
  everything,
  REVIEWABLE_GROUPS,
  SORT_OPTIONS,
  type ReviewSetup,
} from '../../domain/session/reviewSetup';
import { STAGE_GROUPS } from '../../domain/srs';
import { LAST_LEVEL, SUBJECT_KINDS } from '../../domain/subject';
import { dueQuery, startReviews } from '../../state/sessions';
import { useApp, useLearner, useSetting } from '../../state/useApp';
import { useQuery } from '../../state/useQuery';
import { useNavigator } from '../../study/routes';
import { useOpenQuiz } from '../../study/useOpenQuiz';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { RadioList } from '../../ui/Choice';
import { formatCount, formatNumber } from '../../ui/format';
import { KIND_PLURALS } from '../../ui/kindNames';
import { Screen } from '../../ui/Screen';
import { Columns, Row, Stack } from '../../ui/Stack';
import { Stepper } from '../../ui/Stepper';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';

const LARGEST_LIMIT = 2000;

const toggled = <Value,>(values: readonly Value[], value: Value, on: boolean) =>
  on ? [...values, value] : values.filter(other => other !== value);

function describeMatches(matches: number, due: number): string {
  if (due === 0) return 'No reviews due';
  if (matches === 0) return 'No due review matches. Widen the filters.';
  return `Matching: ${formatNumber(matches)} of ${formatCount(due, 'due review')}`;
}

export function ReviewSetupScreen() {
  const app = useApp();
  const navigator = useNavigator();
  const { open, opening } = useOpenQuiz('replace');
  const level = useLearner()?.level ?? 1;
  const due = useQuery(dueQuery);
  const [setup, setSetup] = useState(everything(useSetting('defaultSort')));
  const change = (changes: Partial<ReviewSetup>) => setSetup({ ...setup, ...changes });

  const matches = due ? matching(due, setup, level).length : 0;
  const size = Math.min(matches, setup.limit || matches);

  const filters = (
    <>
      <Card title="Type">
        <Row wrap>
          {SUBJECT_KINDS.map(kind => (
            <Chip
              key={kind}
              label={KIND_PLURALS[kind]}
              kind={kind}
              selected={setup.kinds.includes(kind)}
              onChange={on => change({ kinds: toggled(setup.kinds, kind, on) })}
            />
          ))}
        </Row>
      </Card>
      <Card title="SRS stage">
        <Row wrap>
          {REVIEWABLE_GROUPS.map(group => (
            <Chip
              key={group}
              label={STAGE_GROUPS[group].name}
              selected={setup.stageGroups.includes(group)}
              onChange={on => change({ stageGroups: toggled(setup.stageGroups, group, on) })}
            />
          ))}
        </Row>
      </Card>
      <Card title="Level" gap="none">
        <SwitchRow
          label="Current level only"
          detail={`Level ${level}`}
          value={setup.currentLevelOnly}
          onChange={currentLevelOnly => change({ currentLevelOnly })}
        />
        {!setup.currentLevelOnly && (
          <>
            <Stepper
              label="Lowest level"
              min={1}
              max={setup.highestLevel}
              value={setup.lowestLevel}
              onChange={lowestLevel => change({ lowestLevel })}
            />
            <Stepper
              label="Highest level"
              min={setup.lowestLevel}
              max={LAST_LEVEL}
              value={setup.highestLevel}
              onChange={highestLevel => change({ highestLevel })}
            />
          </>
        )}
      </Card>
    </>
  );

  const order = (
    <>
      <Card title="Order" gap="none">
        <RadioList
          label="Order"
          options={SORT_OPTIONS}
          value={setup.sort}
          onChange={sort => change({ sort })}
        />
      </Card>
      <Card title="Session" gap="none">
        <SwitchRow
          label="Meaning and reading back-to-back"
          value={setup.backToBack}
          onChange={backToBack => change({ backToBack })}
        />
        <Stepper
          label="Size limit"
          detail="0 means all"
          min={0}
          max={LARGEST_LIMIT}
          step={5}
          value={setup.limit}
          onChange={limit => change({ limit })}
        />
      </Card>
    </>
  );

  const footer = (
    <Stack gap="sm">
      <Text aria-live="polite" variant="caption" tone="muted" align="center">
        {due ? describeMatches(matches, due.length) : ' '}
      </Text>
      <Button
        label={size > 0 ? `Start ${formatCount(size, 'review')}` : 'Start'}
        disabled={size === 0}
        busy={opening}
        onPress={() => open(() => startReviews(app, setup))}
      />
    </Stack>
  );

  return (
    <Screen title="Set up reviews" onBack={navigator.goBack} width="wide" footer={footer}>
      <Columns left={filters} right={order} />
    </Screen>
  );
}
