import type { SubjectKind } from '../../domain/subject';
import { ProgressBar } from '../../ui/Bars';
import { formatNumber } from '../../ui/format';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface Props {
  label: string;
  value: number;
  total: number;
  kind: SubjectKind;
}

/** A part of a whole, in figures and as a bar. */
export function Meter({ label, value, total, kind }: Props) {
  return (
    <Stack gap="xs">
      <Row justify="space-between">
        <Text variant="caption">{label}</Text>
        <Text variant="caption" tone="muted">
          {`${formatNumber(value)} of ${formatNumber(total)}`}
        </Text>
      </Row>
      <ProgressBar label={label} value={value / total} kind={kind} />
    </Stack>
  );
}
