import { useState } from 'react';
import { View } from 'react-native';
import type { Facet, SubjectBrief } from '../../domain/subject';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { SubjectRow } from '../../ui/SubjectRow';
import { SubjectSquare } from '../../ui/SubjectTile';

/** A radical can be in a hundred kanji. */
const SHOWN_AT_FIRST = 6;

interface Props {
  title: string;
  subjects: SubjectBrief[];
  /** Without readings, or with the meaning covered, as bare characters. */
  covered?: Facet;
  detail?: (subject: SubjectBrief) => string;
  onOpen?: (id: number) => void;
}

export function RelatedCard({ title, subjects, covered, detail, onOpen }: Props) {
  const [all, setAll] = useState(false);
  if (subjects.length === 0) return null;
  if (covered === 'meaning') {
    return (
      <Card title={title}>
        <Row wrap>
          {subjects.map(subject => (
            <View key={subject.id} testID={`subject-${subject.id}`}>
              <SubjectSquare subject={subject} />
            </View>
          ))}
        </Row>
      </Card>
    );
  }
  const cut = !all && subjects.length > SHOWN_AT_FIRST + 1;
  return (
    <Card title={title} gap="none">
      {(cut ? subjects.slice(0, SHOWN_AT_FIRST) : subjects).map(subject => (
        <SubjectRow
          key={subject.id}
          subject={subject}
          detail={detail?.(subject)}
          trailing={covered ? null : undefined}
          onPress={onOpen}
        />
      ))}
      {cut && (
        <Button
          variant="quiet"
          tone="ink"
          icon="expand"
          label={`Show all ${subjects.length}`}
          onPress={() => setAll(true)}
        />
      )}
    </Card>
  );
}
