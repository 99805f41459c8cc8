import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { SCENES } from './screen-stack';
import { TABS, TabBar } from './tab-bar';

export function TabsLayout(): ReactElement {
  return (
    <Tabs {...SCENES} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
