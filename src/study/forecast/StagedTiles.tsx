import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import type { StagedSubject } from '../../state/levelUp';
import { Row } from '../../ui/Stack';
import { SubjectTile } from '../../ui/SubjectTile';
import { useNavigator } from '../routes';

/** Subjects with their stages, each opening its details. */
export function StagedTiles({ items }: { items: readonly StagedSubject[] }) {
  const navigator = useNavigator();
  const open = useCallback((id: number) => navigator.push('Item', { id }), [navigator]);
  return (
    <Row wrap style={styles.tiles}>
      {items.map(item => (
        <SubjectTile key={item.subject.id} {...item} onPress={open} />
      ))}
    </Row>
  );
}

// Six tiles then fit across a card on a small phone.
const styles = StyleSheet.create({ tiles: { gap: 6 } });
