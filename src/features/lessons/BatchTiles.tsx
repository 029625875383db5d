import { useEffect, useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { SubjectBrief } from '../../domain/subject';
import { subjectLabel, SubjectSquare } from '../../ui/SubjectTile';
import { radius, space, TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useReducedMotion } from '../../ui/useReducedMotion';

interface Props {
  subjects: SubjectBrief[];
  current: number;
  onPress: (index: number) => void;
}

/** The batch in one line, which scrolls to keep the open page's tile in view. */
export function BatchTiles({ subjects, current, onPress }: Props) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const starts = useRef<number[]>([]);
  const animated = !useReducedMotion();
  useEffect(() => {
    const x = Math.max(0, (starts.current[current] ?? 0) - 2 * TARGET);
    scroller.current?.scrollTo({ x, animated });
  }, [current, animated]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.line}
    >
      {subjects.map((subject, index) => (
        <Touchable
          key={subject.id}
          testID={`subject-${subject.id}`}
          aria-label={subjectLabel(subject, subject.primaryMeaning, `lesson ${index + 1}`)}
          {...(index === current && { 'aria-current': true })}
          onLayout={event => void (starts.current[index] = event.nativeEvent.layout.x)}
          onPress={() => onPress(index)}
          style={styles.tile}
        >
          <SubjectSquare subject={subject} locked={index !== current} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.sm },
  tile: { borderRadius: radius.control, outlineOffset: -2 },
});
