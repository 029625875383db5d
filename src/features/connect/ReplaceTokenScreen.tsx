import { useNavigator } from '../../study/routes';
import { Screen } from '../../ui/Screen';
import { TokenForm } from './TokenForm';

export function ReplaceTokenScreen() {
  const { goBack } = useNavigator();
  return (
    <Screen title="Replace token" onBack={goBack}>
      <TokenForm onConnected={goBack} />
    </Screen>
  );
}
