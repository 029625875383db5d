import { memo } from 'react';
import { View } from 'react-native';
import type { Question } from '../../domain/question';
import { kindOf, type SubjectType } from '../../domain/subject';
import { KIND_NAMES } from '../../ui/kindNames';
import { Span, Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';

export const WANTED: Record<Question, string> = {
  meaning: 'Meaning',
  listening: 'Meaning',
  reading: 'Reading',
  reverse: 'Reading',
  writing: 'Writing',
};

/** Filled for a reading and outlined otherwise, to be told apart without reading it. */
export const QuestionLabel = memo(function QuestionLabel(props: {
  type: SubjectType;
  question: Question;
}) {
  const { type, question } = props;
  const styles = useStyles();
  const filled = WANTED[question] === 'Reading';
  return (
    <View style={[styles.pill, filled && styles.filled]}>
      <Text tone={filled ? 'onInk' : 'ink'} heading={1} align="center" style={styles.words}>
        {KIND_NAMES[kindOf(type)]} <Span bold>{WANTED[question]}</Span>
      </Text>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs + 1,
    borderWidth: 1,
    borderColor: colors.ink,
    borderRadius: radius.pill,
  },
  filled: { backgroundColor: colors.ink },
  words: { fontSize: 16 },
}));
