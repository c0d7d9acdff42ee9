import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { CookingBar } from '@/components/cook/cooking-bar';
import { FloatingTabBar } from '@/components/navigation/floating-tab-bar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} accessory={<CookingBar />} />}
    />
  );
}
