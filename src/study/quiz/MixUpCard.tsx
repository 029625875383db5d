import { View } from 'react-native';
import { compareSubjects } from '../../domain/answers/mixUp';
import { kindOf, type Facet, type SubjectBrief, type SubjectCore } from '../../domain/subject';
import { briefsQuery } from '../../state/briefs';
import type { Feedback } from '../../state/quiz/judge';
import { useQuery } from '../../state/useQuery';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { KIND_NAMES } from '../../ui/kindNames';
import { Row, Stack } from '../../ui/Stack';
import { SubjectGlyph } from '../../ui/SubjectGlyph';
import { Span, Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { COMMAND_LABELS } from './shortcuts';

interface Props {
  asked: SubjectCore;
  typed: string;
  mixUp: NonNullable<Feedback['mixUp']>;
  facet: Facet;
  /** The meaning is still to be asked, so not even its parts are named. */
  meaningCovered: boolean;
  /** Absent once the two are side by side, which gives the answer away. */
  onCompare?: () => void;
}

/** Names the item that a wrong answer belongs to. */
export function MixUpCard({ asked, typed, mixUp, facet, meaningCovered, onCompare }: Props) {
  const other = mixUp.subject;
  const kind =
    kindOf(other.type) === kindOf(asked.type) && other.characters
      ? ''
      : `the ${KIND_NAMES[kindOf(other.type)].toLowerCase()} `;
  const quoted = typed.trim().replace(/^[a-z]/, letter => letter.toUpperCase());
  return (
    <Card>
      <Row wrap justify="space-between">
        <Stack gap="none" style={{ flexShrink: 1 }}>
          <Row gap="none" wrap>
            <Text variant="heading">
              “{quoted}” is {kind}
              {!other.imageUrl && other.characters}
            </Text>
            {other.imageUrl && <SubjectGlyph subject={other} size={16} />}
          </Row>
          {mixUp.times > 1 && (
            <Text variant="caption" tone="muted">
              You have mixed these two up {mixUp.times === 2 ? 'twice' : `${mixUp.times} times`}.
            </Text>
          )}
        </Stack>
        {onCompare && (
          <Button
            label={COMMAND_LABELS.compare}
            icon="compare"
            variant="secondary"
            keepFocus
            onPress={onCompare}
          />
        )}
      </Row>
      {!onCompare && (
        <SideBySide asked={asked} other={other} facet={facet} named={!meaningCovered} />
      )}
    </Card>
  );
}

function SideBySide({
  asked,
  other,
  facet,
  named,
}: {
  asked: SubjectCore;
  other: SubjectCore;
  facet: Facet;
  named: boolean;
}) {
  const styles = useStyles();
  const comparison = compareSubjects(asked, other);
  const parts = useQuery(
    briefsQuery,
    comparison.by === 'components' ? [...asked.componentIds, ...other.componentIds] : [],
  );

  const side = (title: string, subject: SubjectCore, which: 'asked' | 'answered') => (
    <View style={styles.side}>
      <Text variant="caption" tone="muted" align="center" maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      {comparison.by === 'characters' && !subject.imageUrl ? (
        <Text
          japanese
          align="center"
          style={comparison[which].length > 2 ? styles.longWord : styles.shortWord}
        >
          {comparison[which].map(({ part, shared }, index) => (
            <Span
              key={index}
              tone={shared ? undefined : kindOf(subject.type)}
              style={!shared && styles.differs}
            >
              {part}
            </Span>
          ))}
        </Text>
      ) : (
        <SubjectGlyph subject={subject} size={56} />
      )}
      <Text variant="heading" align="center">
        {facet === 'meaning' ? subject.primaryMeaning : subject.primaryReading}
      </Text>
      {comparison.by === 'components' && (
        <Row wrap gap="xs" justify="center">
          {comparison[which].map(({ part, shared }, index) => {
            const radical = parts?.find(brief => brief.id === part);
            return (
              radical && (
                <Part
                  key={part}
                  radical={radical}
                  shared={shared}
                  named={named}
                  first={index === 0}
                />
              )
            );
          })}
        </Row>
      )}
    </View>
  );

  return (
    <Row align="stretch">
      {side('Asked', asked, 'asked')}
      {side('You answered', other, 'answered')}
    </Row>
  );
}

function Part({
  radical,
  shared,
  named,
  first,
}: {
  radical: SubjectBrief;
  shared: boolean;
  named: boolean;
  first: boolean;
}) {
  const tone = shared ? 'muted' : 'radical';
  return (
    <Row wrap gap="xs" justify="center" style={useStyles().part}>
      {!first && (
        <Text variant="caption" tone="muted">
          +
        </Text>
      )}
      <SubjectGlyph subject={radical} size={15} tone={tone} />
      {named && (
        <Text variant="caption" tone={tone} bold={!shared}>
          {radical.primaryMeaning}
        </Text>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  side: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  part: { maxWidth: '100%' },
  shortWord: { fontSize: 48, lineHeight: 68 },
  longWord: { fontSize: 28, lineHeight: 42 },
  differs: { textDecorationLine: 'underline' },
}));
