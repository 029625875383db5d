import type { NavigationContainerRef } from '@react-navigation/native';
import type { Routes } from '../study/routes';

/** Makes a browser's Back go back a screen. Returns how to stop. A phone's needs no help. */
export const followHistory: (navigation: NavigationContainerRef<Routes>) => () => void =
  () => () => {};
