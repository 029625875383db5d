import { memo } from 'react';
import { kindOf, type SubjectBrief } from '../domain/subject';
import { Chip } from './Chip';
import { SubjectGlyph } from './SubjectGlyph';
import { GLYPH_SIZE, subjectLabel } from './SubjectTile';
import { Text } from './Text';

interface Props {
  subject: SubjectBrief;
  selected: boolean;
  onToggle: (id: number) => void;
  /** A word or two after the characters. */
  note?: string;
}

export const SubjectChip = memo(function SubjectChip(props: Props) {
  const { subject, selected, onToggle, note } = props;
  return (
    <Chip
      testID={`subject-${subject.id}`}
      label={subjectLabel(subject, note, subject.primaryMeaning)}
      kind={kindOf(subject.type)}
      selected={selected}
      onChange={() => onToggle(subject.id)}
    >
      <SubjectGlyph subject={subject} size={GLYPH_SIZE} tone={selected ? 'onFill' : 'ink'} />
      {note !== undefined && (
        <Text variant="caption" tone={selected ? 'onFill' : 'muted'}>
          {note}
        </Text>
      )}
    </Chip>
  );
});
