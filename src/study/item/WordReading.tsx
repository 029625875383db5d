import { useState } from 'react';
import { View } from 'react-native';
import { pitchPattern } from '../../domain/pitch';
import { recordingsOf } from '../../domain/recordings';
import type { Subject } from '../../domain/subject';
import { playFirstOf, type Playback } from '../../state/audio';
import { pitchQuery } from '../../state/item';
import { useApp } from '../../state/useApp';
import { useQuery } from '../../state/useQuery';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useAlert } from '../../ui/useAlert';
import { useSound } from './useSound';

/** One of a word's readings, with its pitch accent and a button for each voice. */
export function WordReading({ subject, reading }: { subject: Subject; reading: string }) {
  const app = useApp();
  const styles = useStyles();
  const drop = useQuery(pitchQuery, subject.characters ?? '', reading);
  const { outcome, start } = useSound<Playback>();
  const [askedUrl, setAskedUrl] = useState<string>();
  const problem = outcome === 'unavailable' ? 'Audio unavailable offline' : null;
  const alert = useAlert(problem);
  return (
    <Stack gap="xs">
      <Row wrap justify="space-between">
        {typeof drop === 'number' ? (
          <Pitch reading={reading} drop={drop} />
        ) : (
          <Text japanese variant="large">
            {reading}
          </Text>
        )}
        <Row wrap gap="xs" style={styles.voices}>
          {recordingsOf(subject.recordings, reading).map(recording => (
            <Button
              key={recording.url}
              variant="secondary"
              icon="speaker"
              label={recording.voice || 'Play'}
              aria-label={`Play ${reading}, ${recording.voice}`}
              busy={outcome === 'starting' && askedUrl === recording.url}
              style={styles.voice}
              onPress={() => {
                setAskedUrl(recording.url);
                start(playFirstOf(app, [recording]));
              }}
            />
          ))}
        </Row>
      </Row>
      {problem !== null && (
        <Text {...alert} variant="caption" tone="retry">
          {problem}
        </Text>
      )}
    </Stack>
  );
}

/** A line runs over the high morae and under the low ones. Its dotted end is a following particle. */
function Pitch({ reading, drop }: { reading: string; drop: number }) {
  const styles = useStyles();
  const { morae, particleHigh, description } = pitchPattern(reading, drop);
  return (
    <View accessible role="img" aria-label={`${reading}. ${description}`} style={styles.pitch}>
      {morae.map(({ kana, high }, index) => (
        <View
          key={index}
          style={[
            high ? styles.high : styles.low,
            high !== (morae[index + 1]?.high ?? particleHigh) && styles.turn,
          ]}
        >
          <Text japanese variant="large">
            {kana}
          </Text>
        </View>
      ))}
      <Row gap="none" align={particleHigh ? 'flex-start' : 'flex-end'}>
        <View style={styles.dot} />
        <View style={styles.dot} />
        <View style={styles.dot} />
      </Row>
    </View>
  );
}

const LINE = 1.5;

const useStyles = makeStyles(({ colors }) => {
  const mora = { paddingHorizontal: 1, borderColor: colors.vocabulary };
  return {
    voices: { flexShrink: 1 },
    voice: { gap: space.xs, paddingHorizontal: space.md },
    pitch: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, rowGap: space.xs },
    high: { ...mora, borderTopWidth: LINE, paddingBottom: LINE },
    low: { ...mora, borderBottomWidth: LINE, paddingTop: LINE },
    turn: { borderRightWidth: LINE },
    dot: { width: 2, height: LINE, marginLeft: 2, backgroundColor: colors.vocabulary },
  };
});
