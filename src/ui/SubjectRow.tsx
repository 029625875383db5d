import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { subjectLabel, SubjectSquare, type SubjectProps } from './SubjectTile';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';
import { Touchable } from './Touchable';

interface Props extends SubjectProps {
  /** A second line, under the meaning. */
  detail?: string;
  /** Replaces the reading. It must not be a control if the row is one. */
  trailing?: ReactNode;
  /** Marks the row whose details are in the second pane. */
  current?: boolean;
}

export const SubjectRow = memo(function SubjectRow(props: Props) {
  const { subject, locked, detail, trailing = subject.primaryReading, current, onPress } = props;
  const styles = useStyles();
  const shared = {
    testID: `subject-${subject.id}`,
    style: [styles.row, current && styles.current],
  };
  const content = (
    <>
      {/* Colour alone shows the kind and the lock, so the square's label adds them. */}
      <View
        role="img"
        aria-label={subjectLabel(subject, locked && 'Locked')}
        style={styles.rowSquare}
      >
        <SubjectSquare subject={subject} locked={locked} />
      </View>
      <View style={styles.words}>
        <View style={styles.meaning}>
          <Text>{subject.primaryMeaning}</Text>
          {detail !== undefined && (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          )}
        </View>
        {typeof trailing === 'string' ? (
          <Text variant="caption" tone="muted">
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </View>
    </>
  );
  if (!onPress) return <View {...shared}>{content}</View>;
  return (
    <Touchable
      {...shared}
      {...(current && { 'aria-current': true })}
      onPress={() => onPress(subject.id)}
    >
      {content}
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  current: {
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  rowSquare: { maxWidth: '55%' },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  meaning: { flexShrink: 1 },
}));
