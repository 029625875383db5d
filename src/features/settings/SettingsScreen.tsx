import { useState } from 'react';
import { useStore } from 'zustand';
import { REVIEW_SORTS, type ReviewSort } from '../../domain/session/reviewSetup';
import type { Settings } from '../../domain/settings';
import { useApp, useLearner } from '../../state/useApp';
import { useNavigator } from '../../study/routes';
import { PROBLEMS } from '../../study/sync/wording';
import { Card } from '../../ui/Card';
import { RadioList, Segmented } from '../../ui/Choice';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Stepper } from '../../ui/Stepper';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { SignOutDialog } from './SignOutDialog';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;
const SORTS = Object.entries(REVIEW_SORTS).map(([value, label]) => ({
  value: value as ReviewSort,
  label,
}));

export function SettingsScreen() {
  const { settings } = useApp();
  const navigator = useNavigator();
  const toast = useToast();
  const learner = useLearner();
  const values = useStore(settings.store);
  const [signingOut, setSigningOut] = useState(false);
  const bind = <Name extends keyof Settings>(name: Name) => ({
    value: values[name],
    onChange: (value: Settings[Name]) =>
      void settings.change({ [name]: value }).catch(() => toast(PROBLEMS.storage.message)),
  });

  return (
    <Screen title="Settings">
      <Card title="Appearance">
        <Segmented label="Appearance" options={THEMES} {...bind('theme')} />
      </Card>
      <Card title="Answering" gap="none">
        <SwitchRow
          label="Move on by itself"
          detail="After an exactly right answer"
          {...bind('autoAdvance')}
        />
        <SwitchRow
          label="Self-graded reviews"
          detail="Reveal, then say right or wrong"
          {...bind('selfGraded')}
        />
        <SwitchRow
          label="Japanese keyboard"
          detail="Converts romaji only on submit"
          {...bind('japaneseKeyboard')}
        />
      </Card>
      <Card title="Audio" gap="none">
        <SwitchRow label="Autoplay vocabulary audio" {...bind('autoplayVocab')} />
        <Stepper
          label="Sentence speed"
          min={0.5}
          max={1.5}
          step={0.1}
          format={rate => `${rate}×`}
          {...bind('sentenceRate')}
        />
      </Card>
      <Card title="Default sort" gap="none">
        <RadioList label="Default sort" options={SORTS} {...bind('defaultSort')} />
      </Card>
      <Card title="Account" subtitle={learner?.username} gap="none">
        <ListRow label="Sync status" onPress={() => navigator.navigate('SyncStatus')} />
        <ListRow label="Replace token" onPress={() => navigator.navigate('ReplaceToken')} />
        <ListRow label="Sign out" tone="wrong" onPress={() => setSigningOut(true)} />
      </Card>
      <Card title="About" gap="sm">
        <Text tone="muted">
          Unofficial and not for profit. The app collects nothing, and contacts only the course
          service and its file host.
        </Text>
        <Text variant="caption" tone="muted">
          Stroke order: KanjiVG, © Ulrich Apel, CC BY-SA 3.0. School grades and the sample course:
          KANJIDIC2, EDICT and JMdict, © EDRDG, CC BY-SA. Pitch accent: UniDic, © The UniDic
          Consortium, BSD 3-Clause. Font: Noto Sans JP, OFL. Icons: Lucide, ISC.
        </Text>
      </Card>
      {signingOut && <SignOutDialog onClose={() => setSigningOut(false)} />}
    </Screen>
  );
}
