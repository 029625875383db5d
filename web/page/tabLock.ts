// Only one tab can have the database open, and only one may upload the work in it.
const LOCK = 'active-tab';

// After a reload, the page that was here takes a moment to let go.
const RELEASE_WAIT_MS = 1000;

/** Makes this the active tab, unless another one is. */
export const claimTab = async () =>
  (await hold({ signal: AbortSignal.timeout(RELEASE_WAIT_MS) })) ||
  // On a slow device the time can run out while the page is busy loading, with no one in the way.
  hold({ ifAvailable: true });

/** Makes this the active tab in place of the one that is. */
export const takeOverTab = () => hold({ steal: true });

function hold(options: LockOptions) {
  return new Promise<boolean>(resolve => {
    let held = false;
    navigator.locks
      .request(LOCK, options, lock => {
        if (!lock) return resolve(false);
        held = true;
        resolve(true);
        return new Promise<never>(() => {});
      })
      // A reload stops the worker, the timers and the uploads of the tab that gives way at once.
      .catch(() => (held ? location.reload() : resolve(false)));
  });
}
