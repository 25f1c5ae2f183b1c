import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RestoreBanner } from '@/features/backup';
import { usePalette } from '@/lib/theme';

import { HomeHeader } from './home-header';
import { TabBar, TABS } from './tab-bar';

export function HomeNavigator(): ReactElement {
  const backgroundColor = usePalette().page;
  return (
    <View style={{ flex: 1, backgroundColor }}>
      <HomeHeader />
      <RestoreBanner />
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, freezeOnBlur: true, sceneStyle: { backgroundColor } }}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </View>
  );
}
