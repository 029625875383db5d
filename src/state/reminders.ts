import { createStore } from 'zustand/vanilla';
import type { DecidingReviews } from '../domain/forecast/deciders';
import { deviceZone } from '../domain/forecast/zone';
import { planReminders, type Arrival } from '../domain/reminders/plan';
import { promptOf } from '../domain/session/session';
import { readArrivals, readCurrentLevel } from '../storage/forecast';
import type { App } from './app';
import { decidersOf } from './levelUp';
import type { QuizState } from './quiz/stage';

/** Why reminders that the learner asked for will not come. */
type Trouble = 'not-permitted' | 'not-scheduled' | null;

const SETTINGS = ['notifyEnabled', 'notifyMin', 'notifyDecidingOnly', 'quietHours'] as const;

export const createReminderStatus = () =>
  createStore<{ trouble: Trouble }>(() => ({ trouble: null }));

export type ReminderStatus = ReturnType<typeof createReminderStatus>;

/** Switching on asks for permission, and stays off without it. Rejects if it cannot be saved. */
export async function switchReminders(app: App, on: boolean): Promise<void> {
  const permitted = !on || (await app.device.reminders.requestPermission().catch(() => false));
  app.reminderStatus.setState({ trouble: permitted ? null : 'not-permitted' });
  if (!permitted) return;
  await app.settings.change({ notifyEnabled: on });
}

/** What a reminder plan needs besides the settings. `deciding` is for its `onlyFor`. */
export async function loadReminderInputs({ storage, clock }: App): Promise<{
  arrivals: Arrival[];
  deciding: DecidingReviews[];
  onVacation: boolean;
}> {
  const [arrivals, stored] = await Promise.all([readArrivals(storage), readCurrentLevel(storage)]);
  if (!stored) return { arrivals: [], deciding: [], onVacation: false };
  return {
    arrivals,
    deciding: decidersOf(stored, clock.now()).reviews,
    onVacation: stored.learner.vacationStartedAt !== null,
  };
}

const queues = new WeakMap<App, { last: Promise<void>; waiting: boolean }>();

/** Checks the permission and plans anew. One plan is made at a time, and at most one waits. */
export function redoReminders(app: App): void {
  const queue = queues.get(app) ?? { last: Promise.resolve(), waiting: false };
  queues.set(app, queue);
  if (queue.waiting || !app.device.reminders.supported) return;
  queue.waiting = true;
  queue.last = queue.last.then(async () => {
    queue.waiting = false;
    const trouble = await replan(app).catch(() => 'not-scheduled' as const);
    app.reminderStatus.setState({ trouble });
  });
}

async function replan(app: App): Promise<Trouble> {
  const { account, clock, device, reminderStatus, settings } = app;
  const permitted = await device.reminders.isPermitted();
  const { notifyEnabled, notifyMin, notifyDecidingOnly, quietHours } = settings.store.getState();
  if (!notifyEnabled || !permitted) {
    await device.reminders.clear();
    // A withdrawn permission leaves the setting on, so that giving it back is enough.
    const wanted = notifyEnabled || reminderStatus.getState().trouble === 'not-permitted';
    return wanted && !permitted ? 'not-permitted' : null;
  }

  const { deciding, ...inputs } = await loadReminderInputs(app);
  // Checked last: signing out clears the schedule, and may have come during the reads.
  if (!account.store.getState().learner) return null;
  const onlyFor = notifyDecidingOnly ? deciding : null;
  const request = { ...inputs, minimum: notifyMin, quietHours, onlyFor };
  const plan = planReminders(request, clock.now(), deviceZone);
  await device.reminders.schedule(
    plan.map(reminder => ({ ...reminder, at: reminder.at - clock.offset() })),
  );
  return null;
}

const isAsking = ({ session }: QuizState) => !!session && !!promptOf(session);

/** Redoes the reminders now, and after each sync, session and setting. Returns how to stop. */
export function keepReminders(app: App): () => void {
  const redo = () => redoReminders(app);
  const stops = [
    // `learner` too, since a sync may learn of a vacation and then fail.
    app.storage.watch(['synced', 'learner'], redo),
    app.quiz.store.subscribe((state, before) => {
      if (isAsking(before) && !isAsking(state)) redo();
    }),
    app.settings.store.subscribe((settings, before) => {
      if (SETTINGS.some(name => settings[name] !== before[name])) redo();
    }),
  ];
  redo();
  return () => stops.forEach(stop => stop());
}
