import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

/** One slice of a card, for a virtualised list whose rows are to look like a single card. */
export function CardRow({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  return <View style={[styles.row, first && styles.first, last && styles.last]}>{children}</View>;
}

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingHorizontal: space.lg, backgroundColor: colors.surface },
  first: {
    paddingTop: space.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    paddingBottom: space.sm,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
