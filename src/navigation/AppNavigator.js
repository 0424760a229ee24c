import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { hideError, ToastHost } from '../components';
import { useWorkspace, useWorkspaceLifecycle } from '../store/workspace';
import { colors } from '../theme';
import { backgroundWork, stackScreens } from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

const documentTitle = { formatter: () => 'Moving Inventory' };

const AppNavigator = () => {
  const workspace = useWorkspace();
  useWorkspaceLifecycle(workspace, backgroundWork);
  const [isOnTabs, setOnTabs] = useState(true);

  const onMoved = state => {
    hideError();
    setOnTabs(state.index === 0);
  };

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={documentTitle}
      onStateChange={onMoved}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {stackScreens.map(screen => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
      <ToastHost onTab={isOnTabs} />
    </NavigationContainer>
  );
};

export default AppNavigator;
