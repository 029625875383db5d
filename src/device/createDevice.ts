import { createAudio } from './audio/createAudio';
import { systemClock } from './clock';
import { openDatabase } from './database/openDatabase';
import type { Device } from './device';
import { createFiles } from './files/createFiles';
import { http } from './network/http';
import { createReminders } from './reminders/createReminders';
import { createSecrets } from './secrets/createSecrets';
import { createSpeech } from './speech/createSpeech';

/** The bundler picks the phone file or its `.web` twin for each ability. */
export function createDevice(): Device {
  return {
    clock: systemClock,
    http,
    openDatabase,
    secrets: createSecrets(),
    speech: createSpeech(),
    audio: createAudio(),
    files: createFiles(),
    reminders: createReminders(),
  };
}
