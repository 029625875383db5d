import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { createWorld } from '../../../testing/world';
import type { Subject } from '../../domain/subject';
import { pagesQuery } from '../../state/lessons';
import { AppContext } from '../../state/useApp';
import { useAutoplay } from './useAutoplay';

const RADICAL = 1;
const WORD = 9;
const KANA_WORD = 15;
const inView: any = { isFocused: () => true, addListener: () => () => {} };

test.each([
  [true, [WORD, KANA_WORD]],
  [false, []],
])('with autoplay %s, turning the pages plays the words %j', async (autoplayVocab, heard) => {
  const world = createWorld();
  const app = await world.connect();
  await app.settings.change({ autoplayVocab });
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppContext value={app}>
      <NavigationContext value={inView}>{children}</NavigationContext>
    </AppContext>
  );
  const { rerender } = await renderHook((subject?: Subject) => useAutoplay(subject), { wrapper });

  // The word's page is read twice, as it is when a synonym is added to it.
  for (const { subject } of await pagesQuery.load(app, [RADICAL, WORD, WORD, KANA_WORD])) {
    await rerender(subject);
    await world.clock.idle();
  }
  expect(world.played).toEqual(heard.map(id => expect.stringMatching(`audio-${id}$`)));
});
