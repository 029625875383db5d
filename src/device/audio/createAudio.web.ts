import type { Audio } from './audio';

export function createAudio(): Audio {
  const player = document.createElement('audio');
  return {
    async play(location) {
      player.src = location;
      try {
        await player.play();
      } catch (error) {
        const stoppedOrReplaced = error instanceof DOMException && error.name === 'AbortError';
        if (!stoppedOrReplaced) throw error;
      }
    },
    stop: () => player.pause(),
  };
}
