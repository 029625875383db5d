import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { browserProps } from '../ui/browserProps';
import { ErrorState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** Goes round every screen: one that throws shows a way back, and one out of sight is out of reach. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  return (
    <View style={[styles.fill, !focused && HIDDEN]}>
      <ErrorBoundary FallbackComponent={Broken} resetKeys={[focused]}>
        {children}
      </ErrorBoundary>
    </View>
  );
}

function Broken({ resetErrorBoundary }: FallbackProps) {
  const navigation = useNavigation();
  return (
    <Screen
      title="Something went wrong"
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}
    >
      <ErrorState
        title="This screen couldn’t be shown"
        message="Your answers are safe. If it happens again, use “Download everything again” under Settings, Sync status."
        action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}

// A browser leaves inactive tabs in the page, where the keyboard would reach them.
const HIDDEN = browserProps({ visibility: 'hidden' });

const styles = StyleSheet.create({ fill: { flex: 1 } });
