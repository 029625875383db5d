import { useCallback, useEffect, useState } from 'react';
import type { Subject } from '../../domain/subject';
import { playWord } from '../../state/audio';
import { useApp } from '../../state/useApp';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** The prompt of a question by ear: it plays as it appears, and again when pressed. */
export function ListenButton({ subject, size }: { subject: Subject; size: number }) {
  const app = useApp();
  const [silent, setSilent] = useState(false);
  const play = useCallback(
    () => void playWord(app, subject).then(result => setSilent(result !== 'playing')),
    [app, subject],
  );
  useEffect(play, [play]);
  return (
    <Touchable aria-label="Play the word" keepFocus onPress={play} style={{ alignItems: 'center' }}>
      <Icon name={silent ? 'offline' : 'speaker'} size={Math.min(size, 72)} tone="onFill" />
      {silent && <Text tone="onFill">Audio unavailable offline</Text>}
    </Touchable>
  );
}
