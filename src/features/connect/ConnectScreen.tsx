import { useLearner } from '../../state/useApp';
import { PROBLEMS } from '../../study/sync/wording';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/Screen';
import { TokenForm } from './TokenForm';

export function ConnectScreen() {
  const wasRevoked = useLearner() !== null;
  return (
    <Screen
      title="Kanji Vocabulary Study"
      subtitle="An unofficial WaniKani client that collects nothing"
    >
      {wasRevoked && <Banner variant="warning" icon="key" {...PROBLEMS.revoked} />}
      <TokenForm />
    </Screen>
  );
}
