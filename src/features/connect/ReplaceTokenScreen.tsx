import { useNavigator } from '../../study/routes';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { TokenForm } from './TokenForm';

export function ReplaceTokenScreen() {
  const navigator = useNavigator();
  const toast = useToast();

  function finish() {
    toast('Token replaced');
    // The learner may have left while the token was being checked.
    if (navigator.isFocused()) navigator.goBack();
  }

  return (
    <Screen title="Replace token" onBack={navigator.goBack}>
      <Text tone="muted">A new token for the same account keeps your unsent work and history.</Text>
      <TokenForm onConnected={finish} />
    </Screen>
  );
}
