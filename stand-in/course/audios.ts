import type { CourseFile, Recording, WordEntry } from './entry';
import type { PronunciationAudio } from './subjectResource';

const VOICES = {
  1: { gender: 'female', voice_actor_name: 'High voice' },
  2: { gender: 'male', voice_actor_name: 'Low voice' },
} as const;

/** Every recording of a word in both encodings, each at a URL of its own. */
export function audiosOf(
  word: WordEntry,
  chime: CourseFile['chime'],
  filesOrigin: string,
): PronunciationAudio[] {
  const recordings =
    word.recordings ??
    word.readings.flatMap((reading): Recording[] => [
      { reading, voice: 1, ...chime },
      { reading, voice: 2, ...chime },
    ]);
  const audios = recordings.flatMap((recording, index) => {
    const sourceId = word.id * 10 + index;
    return (['mpeg', 'webm'] as const).map((encoding): PronunciationAudio => ({
      url: `${filesOrigin}/${recording[encoding]}${sourceId.toString(36)}`,
      content_type: `audio/${encoding}`,
      metadata: {
        gender: VOICES[recording.voice].gender,
        source_id: sourceId,
        pronunciation: recording.reading,
        voice_actor_id: recording.voice,
        voice_actor_name: VOICES[recording.voice].voice_actor_name,
        voice_description: word.recordings ? 'Synthesised' : 'A chime in place of speech',
      },
    }));
  });
  // The service keeps no order, so any entry may come first.
  return audios.concat(audios.splice(0, word.id % (audios.length || 1)));
}
