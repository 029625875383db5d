import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { ConnectScreen } from '../features/connect/ConnectScreen';
import { ReplaceTokenScreen } from '../features/connect/ReplaceTokenScreen';
import { ItemScreen } from '../features/item/ItemScreen';
import { LessonPickerScreen } from '../features/lessons/LessonPickerScreen';
import { LessonScreen } from '../features/lessons/LessonScreen';
import { PracticeScreen } from '../features/practice/PracticeScreen';
import { WriteScreen } from '../features/practice/WriteScreen';
import { LevelGridScreen } from '../features/progress/LevelGridScreen';
import { LevelUpScreen } from '../features/progress/LevelUpScreen';
import { StageItemsScreen } from '../features/progress/StageItemsScreen';
import { WorkloadScreen } from '../features/progress/WorkloadScreen';
import { QuizScreen } from '../features/reviews/QuizScreen';
import { ReviewSetupScreen } from '../features/reviews/ReviewSetupScreen';
import { SummaryScreen } from '../features/reviews/SummaryScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { SyncStatusScreen } from '../features/settings/SyncStatusScreen';
import { useApp } from '../state/useApp';
import type { Routes } from '../study/routes';
import { useTheme } from '../ui/theme';
import { useReducedMotion } from '../ui/useReducedMotion';
import { followHistory } from './followHistory';
import { ScreenBoundary } from './ScreenBoundary';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

const TITLE = { formatter: () => 'Kanji Vocabulary Study' };
/** These screens open with a subject's colour, and so with white text, in both themes. */
const ON_FILL = { statusBarStyle: 'light' } as const;
/** A swipe from the edge would lose a session or typed text, or be a stroke of a kanji. */
const NO_SWIPE = { gestureEnabled: false };
/** Leaving these loses something, so a tap on a reminder does not. */
const AT_WORK: string[] = ['Quiz', 'Lesson', 'Write', 'ReplaceToken'] satisfies (keyof Routes)[];

export function Navigation() {
  const { account, device } = useApp();
  const connected = useStore(account.store, state => state.connected);
  const { scheme, colors } = useTheme();
  const reducedMotion = useReducedMotion();
  const navigation = useNavigationContainerRef<Routes>();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (!ready || !connected) return;
    return device.reminders.onOpened(() => {
      const isAtWork = navigation.getRootState()?.routes.some(({ name }) => AT_WORK.includes(name));
      if (!isAtWork) navigation.navigate('Tabs', { screen: 'Dashboard' }, { pop: true });
    });
  }, [ready, connected, device, navigation]);

  useEffect(() => (ready ? followHistory(navigation) : undefined), [ready, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setReady(true)}
      documentTitle={TITLE}
      theme={{
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          statusBarStyle: scheme === 'dark' ? 'light' : 'dark',
          animation: reducedMotion ? 'none' : 'default',
        }}
        screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      >
        {connected ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="ReviewSetup" component={ReviewSetupScreen} />
            <Stack.Screen
              name="Quiz"
              component={QuizScreen}
              options={{ ...ON_FILL, ...NO_SWIPE }}
            />
            <Stack.Screen name="Summary" component={SummaryScreen} />
            <Stack.Screen name="LessonPicker" component={LessonPickerScreen} />
            <Stack.Screen name="Lesson" component={LessonScreen} options={ON_FILL} />
            <Stack.Screen name="Item" component={ItemScreen} options={ON_FILL} />
            <Stack.Screen name="Practice" component={PracticeScreen} />
            <Stack.Screen name="Write" component={WriteScreen} options={NO_SWIPE} />
            <Stack.Screen name="LevelUp" component={LevelUpScreen} />
            <Stack.Screen name="Workload" component={WorkloadScreen} />
            <Stack.Screen name="StageItems" component={StageItemsScreen} />
            <Stack.Screen name="LevelGrid" component={LevelGridScreen} />
            <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="ReplaceToken" component={ReplaceTokenScreen} options={NO_SWIPE} />
          </>
        ) : (
          <Stack.Screen name="Connect" component={ConnectScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
