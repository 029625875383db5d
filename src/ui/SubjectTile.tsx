import { memo } from 'react';
import { View } from 'react-native';
import { PASSING_STAGE, stageName } from '../domain/srs';
import { kindOf, type SubjectBrief } from '../domain/subject';
import { KIND_NAMES } from './kindNames';
import { glyphLabel, SubjectGlyph } from './SubjectGlyph';
import { makeStyles } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touchable } from './Touchable';

export const GLYPH_SIZE = 22;
const PIPS = Array.from({ length: PASSING_STAGE }, (_, index) => index + 1);

export interface SubjectProps {
  subject: SubjectBrief;
  locked?: boolean;
  /** Given the id, so that a whole list can share one handler and stay memoised. */
  onPress?: (id: number) => void;
}

/** With a `stage`, five pips under the square show the way to Guru. */
export const SubjectTile = memo(function SubjectTile(props: SubjectProps & { stage?: number }) {
  const { subject, locked, stage, onPress } = props;
  const styles = useStyles();
  const state = locked ? 'Locked' : stage !== undefined && stageName(stage);
  const shared = {
    testID: `subject-${subject.id}`,
    'aria-label': subjectLabel(subject, subject.primaryMeaning, state),
    style: styles.tile,
  };
  const content = (
    <>
      <SubjectSquare subject={subject} locked={locked} />
      {stage !== undefined && (
        <View style={styles.pips}>
          {PIPS.map(pip => (
            <View key={pip} style={pip <= stage ? styles.pipReached : styles.pip} />
          ))}
        </View>
      )}
    </>
  );
  return onPress ? (
    <Touchable {...shared} onPress={() => onPress(subject.id)}>
      {content}
    </Touchable>
  ) : (
    <View {...shared} accessible role="img">
      {content}
    </View>
  );
});

export function SubjectSquare({ subject, locked }: Pick<SubjectProps, 'subject' | 'locked'>) {
  const styles = useStyles();
  return (
    <View style={[styles.square, styles[locked ? 'locked' : kindOf(subject.type)]]}>
      <SubjectGlyph subject={subject} size={GLYPH_SIZE} tone={locked ? 'muted' : 'onFill'} />
    </View>
  );
}

/** Names a subject for screen readers. What is shown comes first, for voice control. */
export function subjectLabel(
  subject: SubjectBrief,
  ...facts: (string | null | undefined | false)[]
): string {
  return [glyphLabel(subject), ...facts, KIND_NAMES[kindOf(subject.type)]]
    .filter(Boolean)
    .join(', ');
}

const PIP = { flex: 1, height: 3, borderRadius: radius.pill } as const;

const useStyles = makeStyles(({ colors, fills }) => ({
  tile: { alignSelf: 'flex-start', maxWidth: '100%', gap: space.xs, borderRadius: radius.control },
  square: {
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  radical: { backgroundColor: fills.radical },
  kanji: { backgroundColor: fills.kanji },
  vocabulary: { backgroundColor: fills.vocabulary },
  locked: { backgroundColor: colors.raised },
  pips: { flexDirection: 'row', gap: 2 },
  pip: { ...PIP, backgroundColor: colors.line },
  pipReached: { ...PIP, backgroundColor: colors.ink },
}));
