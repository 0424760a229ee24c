import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import InLanguage from './InLanguage';
import { renderInBoundary } from './ScreenBoundary';
import TabBar from './TabBar';
import { tabs } from './routes';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => (
  <InLanguage>
    <TabBar {...props} />
  </InLanguage>
);

const renderTab = props => <InLanguage>{renderInBoundary(props)}</InLanguage>;

const TabNavigator = () => (
  <Tabs.Navigator
    screenLayout={renderTab}
    tabBar={renderTabBar}
    screenOptions={{ headerShown: false }}
  >
    {tabs.map(({ name, label, component, icon }) => (
      <Tabs.Screen
        key={name}
        name={name}
        component={component}
        options={{ label, icon }}
      />
    ))}
  </Tabs.Navigator>
);

export default TabNavigator;
