import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from './components/Icon';
import { typography, useTheme } from './libs/theme';
import { CheckScreen } from './screens/Check/CheckScreen';
import { DeckScreen } from './screens/Deck/DeckScreen';
import { SavedFlipsScreen } from './screens/SavedFlips/SavedFlipsScreen';
import { SearchesScreen } from './screens/Searches/SearchesScreen';
import type { TabParamList } from './types/navigation.types';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

const createTabOptions = (
  title: string,
  focusedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }) => (
    <Icon
      name={focused ? focusedIcon : icon}
      size={25}
      color={focused ? 'text' : 'textSecondary'}
    />
  ),
});

const TAB_OPTIONS = {
  Deck: createTabOptions('Flips', 'albums', 'albums-outline'),
  Searches: createTabOptions('Searches', 'search', 'search-outline'),
  Check: createTabOptions('Check', 'pricetag', 'pricetag-outline'),
  SavedFlips: createTabOptions('Saved', 'bookmark', 'bookmark-outline'),
};

export const TabNavigator = () => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textSecondary,
        // A scaled label would be truncated. iOS magnifies it on a long press.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.overline,
        tabBarStyle: [
          styles.tabBar,
          { height: TAB_BAR_HEIGHT + insets.bottom },
        ],
      }}
    >
      <Tab.Screen
        name="Deck"
        component={DeckScreen}
        options={TAB_OPTIONS.Deck}
      />
      <Tab.Screen
        name="Searches"
        component={SearchesScreen}
        options={TAB_OPTIONS.Searches}
      />
      <Tab.Screen
        name="Check"
        component={CheckScreen}
        options={TAB_OPTIONS.Check}
      />
      <Tab.Screen
        name="SavedFlips"
        component={SavedFlipsScreen}
        options={TAB_OPTIONS.SavedFlips}
      />
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({
  tabBar: { borderTopWidth: 0, elevation: 0 },
});
