import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ProfileSwitcher } from '@features/family';
import { NotificationBell } from '@features/notifications';
import { TabHeaderContext } from '@shared/components';
import { BottomBar } from './BottomBar.jsx';
import { tabs } from './routes.js';

const Tab = createBottomTabNavigator();

const headerActions = (
  <>
    <NotificationBell />
    <ProfileSwitcher />
  </>
);

export function Tabs() {
  return (
    <TabHeaderContext value={headerActions}>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <BottomBar {...props} />}>
        {tabs.map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </TabHeaderContext>
  );
}
