type State = 'active' | 'inactive' | 'background';

const listeners = new Set<(state: State) => void>();

export const appState = {
  currentState: 'active' as State,

  addEventListener: jest.fn((event: string, listener: (state: State) => void) => {
    if (event === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }),

  /** Sends the app to the background, or brings it back. */
  become(state: State) {
    appState.currentState = state;
    [...listeners].forEach(listener => listener(state));
  },

  relaunch() {
    listeners.clear();
    appState.currentState = 'active';
  },
};
