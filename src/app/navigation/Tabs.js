import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { InTabContext } from '@shared/components';
import { BottomBar } from './BottomBar.jsx';
import { tabs } from './routes.js';
import { TabHeader } from './TabHeader.jsx';

const Tab = createBottomTabNavigator();

const underHeader = ({ state, children }) => (
  <>
    <TabHeader tab={state.routes[state.index].name} />
    <InTabContext value>{children}</InTabContext>
  </>
);

export function Tabs() {
  return (
    <Tab.Navigator
      layout={underHeader}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <BottomBar {...props} />}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
