import { files } from './files';
import { isIos } from './platform';

const players = new Map<number, { source: string; onEnd?: (success: boolean) => void }>();
let session: { category: string; mix: boolean } | null = null;

/** react-native-sound. A recording plays until `finish` is called or it is released. */
export const sound = {
  /** The URL from which each recording played was downloaded. */
  played: [] as string[],

  playing: () => [...players.values()].filter(({ onEnd }) => onEnd).map(({ source }) => source),

  /** Players that were never released. */
  held: () => players.size,

  finish() {
    for (const player of players.values()) {
      const { onEnd } = player;
      delete player.onEnd;
      onEnd?.(true);
    }
  },

  /** Whether sound comes out beside the learner's music, at the media volume. */
  mixesWithMusic() {
    if (isIos()) return session?.category === 'Ambient' || !!session?.mix;
    return session?.category === 'Playback' && session.mix;
  },

  mutedBySilentSwitch: () => isIos() && session?.category !== 'Playback',

  relaunch() {
    players.clear();
    session = null;
  },

  wipe() {
    sound.played = [];
  },

  native: {
    addListener() {},
    removeListeners() {},
    getDirectories: () => ({}),
    setCategory(category: string, mix: boolean) {
      session = { category, mix };
    },
    prepare(path: string, key: number, _options: object, done: (...result: unknown[]) => void) {
      const file = files.stored().find(stored => stored.path === path);
      if (file) players.set(key, { source: file.source });
      void Promise.resolve().then(() =>
        file ? done(null, { duration: 1 }) : done({ code: -1, message: 'resource not found' }),
      );
    },
    play(key: number, onEnd: (success: boolean) => void) {
      const player = players.get(key)!;
      player.onEnd = onEnd;
      sound.played.push(player.source);
    },
    release: (key: number) => void players.delete(key),
  },
};
