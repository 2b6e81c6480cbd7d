import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useIsWide } from '@/ui';
import { NavigationBar } from './navigation-bar';

export function TabsLayout(): ReactNode {
  const wide = useIsWide();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={() => !wide && <NavigationBar />}>
      {['index', 'record', 'saved', 'settings'].map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
