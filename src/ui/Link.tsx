import { Linking, StyleSheet } from 'react-native';
import { browserProps } from './browserProps';
import { Icon } from './Icon';
import { Text } from './Text';
import { useToast } from './Toast';
import { space } from './tokens';
import { Touchable } from './Touchable';

/** Opens a page outside the app. */
export function Link({ label, url }: { label: string; url: string }) {
  const toast = useToast();
  const opening = browserProps({
    href: url,
    hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' },
  }) ?? {
    onPress: () => Linking.openURL(url).catch(() => toast(`Open ${url} in a browser`)),
  };
  return (
    <Touchable role="link" aria-label={label} {...opening} style={styles.link}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Icon name="external" size={16} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.sm,
  },
  label: { textDecorationLine: 'underline' },
});
