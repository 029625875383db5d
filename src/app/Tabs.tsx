import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, View } from 'react-native';
import { DashboardScreen } from '../features/dashboard/DashboardScreen';
import { ProgressScreen } from '../features/progress/ProgressScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import type { TabRoutes } from '../study/routes';
import { browserProps } from '../ui/browserProps';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { makeStyles } from '../ui/theme';
import { radius, space } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useLayout } from '../ui/useLayout';
import { ScreenBoundary } from './ScreenBoundary';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = {
  Dashboard: 'home',
  Progress: 'chart',
  Search: 'search',
  Settings: 'settings',
} as const;

// iOS ignores the tab roles. VoiceOver reads a button in a tab bar as "tab, 1 of 4".
const ROLES =
  Platform.OS === 'ios'
    ? ({ list: { accessibilityRole: 'tabbar' }, tab: 'button' } as const)
    : ({ list: { role: 'tablist' }, tab: 'tab' } as const);

export function Tabs() {
  const { wide } = useLayout();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      tabBar={props => <TabBar {...props} rail={wide} />}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

function TabBar({ state, navigation, insets, rail }: BottomTabBarProps & { rail: boolean }) {
  const styles = useStyles();
  const edges = rail
    ? { paddingTop: insets.top + space.lg, paddingLeft: insets.left + space.sm }
    : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View
      {...browserProps({ role: 'navigation' })}
      style={[styles.ground, rail ? styles.rail : styles.bar, edges]}
    >
      <View {...ROLES.list} style={rail ? styles.column : styles.row}>
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          const tone = selected ? 'ink' : 'muted';
          return (
            <Touchable
              key={key}
              role={ROLES.tab}
              aria-label={name}
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, rail ? selected && styles.selectedInRail : styles.share]}
            >
              <Icon name={ICONS[name as keyof TabRoutes]} size={22} tone={tone} />
              <Text variant="micro" tone={tone} bold={selected} maxFontSizeMultiplier={1.3}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ground: { backgroundColor: colors.surface, borderColor: colors.line },
  bar: { borderTopWidth: 1 },
  rail: { borderRightWidth: 1, paddingRight: space.sm },
  row: { flexDirection: 'row' },
  column: { gap: space.sm, minWidth: 80 },
  share: { flex: 1 },
  tab: { alignItems: 'center', gap: 2, paddingVertical: space.sm, borderRadius: radius.control },
  selectedInRail: { backgroundColor: colors.raised },
}));
