import { useState } from 'react';
import { useNavigator } from '../../study/routes';
import { useBackButton } from '../../study/useBackButton';
import { askToDiscard } from '../../ui/askToDiscard';
import { Dialog } from '../../ui/Dialog';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { TokenForm } from './TokenForm';

export function ReplaceTokenScreen() {
  const navigator = useNavigator();
  const toast = useToast();
  const [typed, setTyped] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const askFirst = typed ? () => setLeaving(true) : undefined;
  useBackButton(askFirst);

  function finish() {
    toast('Token replaced');
    // The learner may have left while the token was being checked.
    if (navigator.isFocused()) navigator.goBack();
  }

  return (
    <Screen title="Replace token" onBack={askFirst ?? navigator.goBack}>
      <Text tone="muted">A new token for the same account keeps your unsent work and history.</Text>
      <TokenForm onConnected={finish} onType={text => setTyped(text.trim() !== '')} />
      {leaving && <Dialog {...askToDiscard(navigator.goBack, () => setLeaving(false))} />}
    </Screen>
  );
}
