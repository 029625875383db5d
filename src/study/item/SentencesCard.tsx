import { StyleSheet } from 'react-native';
import { mentionsReading } from '../../domain/spoilers';
import type { Facet, Subject } from '../../domain/subject';
import { speakSentence } from '../../state/audio';
import { useApp } from '../../state/useApp';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { useSound } from './useSound';

export function SentencesCard({ subject, covered }: { subject: Subject; covered?: Facet }) {
  if (subject.sentences.length === 0) return null;
  const withheld = (translation: string) =>
    covered === 'meaning' || (covered === 'reading' && mentionsReading(translation, subject));
  return (
    <Card title="Context sentences">
      {subject.sentences.map(({ ja, en }, index) => (
        <Sentence
          key={index}
          japanese={ja}
          english={withheld(en) ? null : en}
          playLabel={covered === 'reading' ? null : `Play sentence ${index + 1}`}
        />
      ))}
    </Card>
  );
}

function Sentence(props: { japanese: string; english: string | null; playLabel: string | null }) {
  const { japanese, english, playLabel } = props;
  const app = useApp();
  const { outcome, start } = useSound<Awaited<ReturnType<typeof speakSentence>>>();
  return (
    <Stack gap="sm">
      <Row align="flex-start" gap="md">
        <Stack grow gap="none">
          <Text japanese selectable style={styles.japanese}>
            {japanese}
          </Text>
          {english !== null && <Text tone="muted">{english}</Text>}
        </Stack>
        {playLabel !== null && (
          <IconButton
            variant="secondary"
            icon="play"
            label={playLabel}
            onPress={() => start(speakSentence(app, japanese))}
          />
        )}
      </Row>
      {(outcome === 'no-voice' || outcome === 'failed') && (
        <VoiceTrouble missing={outcome === 'no-voice'} />
      )}
    </Stack>
  );
}

function VoiceTrouble({ missing }: { missing: boolean }) {
  const { voiceInstructions, openVoiceInstaller } = useApp().device.speech;
  const toast = useToast();
  const install = () => void openVoiceInstaller?.().catch(() => toast(voiceInstructions));
  return (
    <Banner
      variant="error"
      icon="speaker"
      message={missing ? 'No Japanese voice on this device' : 'The sentence couldn’t be spoken'}
      detail={voiceInstructions}
      action={openVoiceInstaller ? { label: 'Install a voice', onPress: install } : undefined}
    />
  );
}

const styles = StyleSheet.create({ japanese: { fontSize: 17, lineHeight: 26 } });
