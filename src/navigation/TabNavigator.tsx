// The five tabs.

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/ui/Icon';
import { useTheme } from '../context/ThemeContext';
import HistoryScreen from '../screens/history/HistoryScreen';
import HomeScreen from '../screens/home/HomeScreen';
import PlacesScreen from '../screens/places/PlacesScreen';
import QueueScreen from '../screens/queue/QueueScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import { typography } from '../theme/theme';
import ScreenBoundary from './ScreenBoundary';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 54;

const ICONS: Record<keyof TabParams, LucideIcon> = {
  Home: Timer,
  Queue: ListOrdered,
  History,
  Places: MapPin,
  Settings,
};

export default function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenLayout={({ children }) => (
        <ScreenBoundary>{children}</ScreenBoundary>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelStyle: typography.tab,
        // Five labels cannot grow in a bar this wide.
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom, elevation: 0 },
        tabBarIcon: ({ focused }) => (
          <Icon
            icon={ICONS[route.name]}
            color={focused ? 'action' : 'secondary'}
            size={24}
          />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Queue" component={QueueScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Places" component={PlacesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
