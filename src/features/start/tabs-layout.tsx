import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { NO_HEADER } from './screen-stack';
import { TABS, TabBar } from './tab-bar';

interface TabSceneProps {
  name: string;
  children: ReactNode;
}

/** A phone detaches the other tabs. A browser only covers them, and would let the keyboard reach them. */
function TabScene({ name, children }: TabSceneProps): ReactElement {
  const isCovered = useNavigationState(
    ({ routes, index }) => Platform.OS === 'web' && routes[index]?.name !== name,
  );
  return <View style={[styles.scene, isCovered && styles.covered]}>{children}</View>;
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={NO_HEADER}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => <TabScene name={route.name}>{children}</TabScene>}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 }, covered: { display: 'none' } });
