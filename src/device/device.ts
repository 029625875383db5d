import type { Audio } from './audio/audio';
import type { Clock } from './clock';
import type { OpenDatabase } from './database/database';
import type { Files } from './files/files';
import type { Http } from './network/network';
import type { Reminders } from './reminders/reminders';
import type { Secrets } from './secrets/secrets';
import type { Speech } from './speech/speech';

/** Everything that differs between a phone and a browser. */
export interface Device {
  clock: Clock;
  http: Http;
  openDatabase: OpenDatabase;
  secrets: Secrets;
  speech: Speech;
  audio: Audio;
  files: Files;
  reminders: Reminders;
}
