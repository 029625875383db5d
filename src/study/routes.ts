import {
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Chosen } from '../domain/practice/sets';
import type { Progress } from '../domain/session/session';
import type { StageGroup } from '../domain/srs';
import type { SubjectKind } from '../domain/subject';

export type TabRoutes = {
  Dashboard: undefined;
  Progress: undefined;
  Search: undefined;
  Settings: undefined;
};

/** Every screen and what it is opened with. This is all that one feature knows of another. */
export type Routes = {
  Connect: undefined;
  ReplaceToken: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ReviewSetup: undefined;
  /** Shows the session that is running. */
  Quiz: undefined;
  Summary: Pick<Progress, 'finished' | 'right' | 'wrong'> & { practice: boolean };
  LessonPicker: undefined;
  /** Teaches the first batch of these. `afterBatch` is the size of one that was just finished. */
  Lesson: { subjectIds: number[]; afterBatch?: number };
  Item: { id: number };
  Practice: { chosen: Chosen } | undefined;
  Write: { id: number };
  LevelUp: undefined;
  Workload: undefined;
  StageItems: { group: StageGroup; kind?: SubjectKind };
  LevelGrid: { level: number };
  SyncStatus: undefined;
  About: undefined;
};

export const useNavigator = () => useNavigation<NativeStackNavigationProp<Routes>>();

export const useParams = <Name extends keyof Routes>(_screen: Name) =>
  useRoute<RouteProp<Routes, Name>>().params as Routes[Name];
