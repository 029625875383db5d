import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { toHiragana } from 'wanakana';
import type { CourseFile, Recording, WordEntry } from '../../stand-in/course/entry';
import { CACHE } from './cache';
import { pack } from './files';

const VOICES = [
  [1, 'ja+f3'],
  [2, 'ja'],
] as const;
const MPEG = '-ar 16000 -c:a libmp3lame -b:a 24k -write_xing 0 -id3v2_version 0 -f mp3';
// Clients are meant to choose the MP3, so this one is as small as can still be played.
const WEBM = '-ar 8000 -c:a libopus -b:a 6k -frame_duration 60 -f webm';
const CHIME = 'aevalsrc=0.3*(sin(2*PI*880*t)+sin(2*PI*1320*t)/2)*exp(-9*t):d=0.5';

function encode(input: string, wave?: Buffer): CourseFile['chime'] {
  const encodeAs = (contentType: string, output: string) => {
    const options = `-v error ${input} -ac 1 -bitexact ${output}`;
    const name = createHash('sha256')
      .update(options)
      .update(wave ?? '')
      .digest('hex');
    const path = join(CACHE, name);
    if (!existsSync(path)) execFileSync('ffmpeg', [...options.split(' '), path], { input: wave });
    return pack(contentType, readFileSync(path));
  };
  return { mpeg: encodeAs('audio/mpeg', MPEG), webm: encodeAs('audio/webm', WEBM) };
}

export const recordChime = () => encode(`-f lavfi -i ${CHIME}`);

/** Each reading in each voice. A hiragana twin sounds the same, and gets no recording. */
export function recordWord({ readings }: WordEntry): Recording[] {
  const sounds = readings.map(reading => toHiragana(reading, { convertLongVowelMark: false }));
  return readings
    .filter((_, index) => sounds.indexOf(sounds[index] ?? '') === index)
    .flatMap(reading =>
      VOICES.map(([voice, name]) => {
        const wave = execFileSync('espeak-ng', [
          '-v',
          name,
          '-s',
          '130',
          '-z',
          '--stdout',
          reading,
        ]);
        return { reading, voice, ...encode('-i - -af apad=pad_dur=0.06', wave) };
      }),
    );
}
