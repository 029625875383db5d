import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '../domain/settings';
import type { App } from './app';
import type { SyncStatus } from './syncing';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error('A screen was rendered outside the app.');
  return app;
}

export const useSetting = <Name extends keyof Settings>(name: Name) =>
  useStore(useApp().settings.store, settings => settings[name]);

export const useLearner = () => useStore(useApp().account.store, account => account.learner);

export const useSyncStatus = <Name extends keyof SyncStatus>(name: Name) =>
  useStore(useApp().syncing.store, status => status[name]);

export const useQuiz = () => useStore(useApp().quiz.store);

/** The service's time. The component renders again once a minute. */
export function useNow(): number {
  const { minutes, clock } = useApp();
  useStore(minutes.store);
  return clock.now();
}
