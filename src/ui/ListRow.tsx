import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space, TARGET, type Tone } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'testID'
> {
  label: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  leading?: ReactNode;
  /** Muted text at the right. */
  value?: string;
  /** At the right. A row that can be pressed has a chevron unless this is given or null. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { label, detail, tone, icon, leading, value, trailing, onPress, ...control } = props;
  const styles = useStyles();
  const content = (
    <>
      {icon ? <Icon name={icon} tone={tone ?? 'muted'} /> : leading}
      <View style={styles.words}>
        <Text tone={tone}>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text tone="muted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing === undefined && onPress ? <Icon name="forward" tone="muted" /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable {...control} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View testID={control.testID} style={styles.row}>
      {content}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TARGET + space.xs,
    borderRadius: radius.control,
  },
  words: { flex: 1, paddingVertical: space.sm },
  value: { maxWidth: '50%' },
  divider: { height: 1, backgroundColor: colors.line },
}));
