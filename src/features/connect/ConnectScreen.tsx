import { StyleSheet } from 'react-native';
import { uploadCountsQuery } from '../../state/uploads';
import { useApp, useLearner } from '../../state/useApp';
import { useQuery } from '../../state/useQuery';
import { describeUnsent, PROBLEMS } from '../../study/sync/wording';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useLayout } from '../../ui/useLayout';
import { Mark } from './Mark';
import { TokenForm } from './TokenForm';

export function ConnectScreen() {
  const { wide } = useLayout();
  const learner = useLearner();
  const Frame = wide ? Row : Stack;
  return (
    <Screen width={wide ? 'wide' : 'readable'}>
      <Frame gap={wide ? 'xxl' : 'md'} justify="center" style={styles.frame}>
        <Stack grow={wide} align="center" style={styles.welcome}>
          <Mark size={wide ? 144 : 88} />
          <Stack gap="xs">
            <Text variant="display" heading={1} align="center" maxFontSizeMultiplier={1.5}>
              Kanji Vocabulary Study
            </Text>
            <Text align="center">Your WaniKani lessons and reviews, offline too.</Text>
            <Text variant="caption" tone="muted" align="center">
              Unofficial, and it collects nothing.
            </Text>
          </Stack>
        </Stack>
        <Stack grow={wide}>
          {learner && <Revoked username={learner.username} />}
          <TokenForm />
        </Stack>
      </Frame>
    </Screen>
  );
}

function Revoked({ username }: { username: string }) {
  const { sampleToken } = useApp().config;
  const counts = useQuery(uploadCountsQuery);
  const unsent = counts && describeUnsent(counts);
  // The sample service issues a new token whenever it starts afresh, which is no cause for alarm.
  if (!counts || (sampleToken && !unsent)) return null;
  const kept = unsent ? `Your unsent work is kept: ${unsent}.` : 'Your history is kept.';
  return (
    <Banner
      variant="warning"
      icon="key"
      message={PROBLEMS.revoked.message}
      detail={`${kept} Paste a new token for ${username} to go on.`}
    />
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  welcome: { paddingVertical: space.lg },
});
