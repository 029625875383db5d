import { StyleSheet, View } from 'react-native';
import { Divider, ListRow, type ListRowProps } from '../../ui/ListRow';
import { space } from '../../ui/tokens';

/** The last line of a card, which leads to its detail. */
export function CardLink(props: ListRowProps) {
  return (
    <View style={styles.foot}>
      <Divider />
      <ListRow {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ foot: { marginBottom: -space.lg } });
