import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { renderInBoundary } from './ScreenBoundary';
import TabBar from './TabBar';
import { tabs } from './routes';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const TabNavigator = () => (
  <Tabs.Navigator
    screenLayout={renderInBoundary}
    tabBar={renderTabBar}
    screenOptions={{ headerShown: false }}
  >
    {tabs.map(({ name, component, icon }) => (
      <Tabs.Screen
        key={name}
        name={name}
        component={component}
        options={{ icon }}
      />
    ))}
  </Tabs.Navigator>
);

export default TabNavigator;
