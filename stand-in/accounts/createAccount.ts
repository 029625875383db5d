import { randomUUID } from 'node:crypto';
import { createLearner } from '../service/learner';
import { subscriptionGranting } from '../service/lifeEvents';
import type { Permission, User } from '../service/records';
import type { Service } from '../service/service';
import { timestamp } from '../service/time';
import { accountControls, issueToken } from './account';
import { applyPreset, type PresetOptions } from './presets';
import { loadSnapshot, type Snapshot } from './snapshot';

// Far from any subject id and from other accounts' ids, so that a mix-up gets a 404.
const FIRST_RECORD_ID = 80_000_000;
const IDS_PER_ACCOUNT = 100_000;

export interface AccountOptions extends PresetOptions {
  username?: string;
  /** 60 by default. */
  maxLevelGranted?: number;
  /** What the first token may write. Everything, by default. */
  permissions?: readonly Permission[];
}

function enrol(service: Service, user: User) {
  const firstId = FIRST_RECORD_ID + service.learners.length * IDS_PER_ACCOUNT;
  const learner = createLearner(service, user, firstId);
  service.learners.push(learner);
  return learner;
}

export function createAccount(service: Service, options: AccountOptions = {}) {
  const { username = 'sample-learner', maxLevelGranted = 60, permissions } = options;
  const learner = enrol(service, {
    id: randomUUID(),
    username,
    level: 1,
    profile_url: new URL(`/users/${encodeURIComponent(username)}`, service.apiUrl).href,
    started_at: timestamp(service.now()),
    current_vacation_started_at: null,
    subscription: subscriptionGranting(maxLevelGranted),
    preferences: {
      default_voice_actor_id: 1,
      extra_study_autoplay_audio: false,
      lessons_autoplay_audio: false,
      lessons_batch_size: 5,
      lessons_presentation_order: 'ascending_level_then_subject',
      reviews_autoplay_audio: false,
      reviews_display_srs_indicator: true,
      reviews_presentation_order: 'shuffled',
    },
  });
  applyPreset(learner, options);
  return accountControls(service, learner, issueToken(service, learner, permissions));
}

export function restoreAccount(service: Service, snapshot: Snapshot) {
  const learner = enrol(service, snapshot.state.user);
  loadSnapshot(learner, snapshot);
  return accountControls(service, learner, issueToken(service, learner, undefined, snapshot.token));
}
