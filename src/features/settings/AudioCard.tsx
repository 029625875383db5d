import { speakSentence } from '../../state/audio';
import { useApp } from '../../state/useApp';
import { useSound } from '../../study/item/useSound';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Stepper } from '../../ui/Stepper';
import { SwitchRow } from '../../ui/SwitchRow';
import { useSettings } from './useSettings';

const EXAMPLE = '毎日少しずつ漢字を勉強します。';
const TROUBLES = {
  'no-voice': 'No Japanese voice on this device',
  failed: 'The sentence couldn’t be spoken',
};

export function AudioCard() {
  const app = useApp();
  const setting = useSettings();
  const { outcome, start } = useSound<Awaited<ReturnType<typeof speakSentence>>>();
  return (
    <Card title="Audio" gap="none">
      <SwitchRow label="Autoplay vocabulary audio" {...setting('autoplayVocab')} />
      <Stepper
        label="Sentence speed"
        min={0.5}
        max={1.5}
        step={0.1}
        format={rate => `${rate.toFixed(1)}×`}
        {...setting('sentenceRate')}
      />
      <ListRow
        label="Hear this speed"
        detail={EXAMPLE}
        trailing={<Icon name="play" />}
        onPress={() => start(speakSentence(app, EXAMPLE))}
      />
      {(outcome === 'no-voice' || outcome === 'failed') && (
        <Banner
          variant="error"
          icon="speaker"
          message={TROUBLES[outcome]}
          detail={app.device.speech.voiceInstructions}
        />
      )}
    </Card>
  );
}
