import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { enableScreens } from 'react-native-screens';

import { prefetchBodies } from '@/src/components/shared/manikin/view/prefetchBodies';
import { Icon } from '@/src/components/ui';
import { selectIsEducator } from '@/src/data/session/sessionSlice';
import { useAppSelector } from '@/src/hooks/useStore';
import { useIsWideLayout, type IconName } from '@/src/theme';

import { TAB_BACK_BEHAVIOR } from './tabBackBehavior';
import { TabBar } from './TabBar';

// The default on a phone. Without it, a browser's Tab key goes through the tabs that are not shown.
enableScreens();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color, size }) => <Icon name={icon} color={color} size={size} /> };
}

export function TabsLayout(): ReactElement {
  const isEducator = useAppSelector(selectIsEducator);
  const isRail = useIsWideLayout();
  useEffect(() => prefetchBodies(), []);

  return (
    <Tabs
      backBehavior={TAB_BACK_BEHAVIOR}
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} isRail={isRail} />}
    >
      <Tabs.Screen name="index" options={createTabOptions('Library', 'waveform')} />
      <Tabs.Screen name="manikin" options={createTabOptions('Manikin', 'stethoscope')} />
      <Tabs.Screen name="learn" options={createTabOptions('Learn', 'school-outline')} />
      <Tabs.Screen name="progress" options={createTabOptions('Progress', 'chart-box-outline')} />
      <Tabs.Protected guard={isEducator}>
        <Tabs.Screen
          name="classes"
          options={createTabOptions('Classes', 'account-group-outline')}
        />
      </Tabs.Protected>
    </Tabs>
  );
}
