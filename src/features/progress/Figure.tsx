import { View } from 'react-native';
import { Text } from '../../ui/Text';

/** A figure with its name under it, read out as one. */
export function Figure({ value, label }: { value: string; label: string }) {
  return (
    <View accessible>
      <Text variant="title">{value}</Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}
