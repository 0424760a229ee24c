import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { hideError, ToastHost } from '../components';
import { pageTurnListeners } from '../device/window/openWindows';
import { readSigningLock } from '../store/actions/signingLock';
import { useAsync } from '../store/useAsync';
import { useWorkspace, useWorkspaceLifecycle } from '../store/workspace';
import { colors } from '../theme';
import { backgroundWork, stackScreens } from './routes';
import { renderInBoundary } from './ScreenBoundary';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

const documentTitle = { formatter: () => 'Moving Inventory' };

const buildLockedState = params => ({
  index: 2,
  routes: [
    { name: 'Tabs' },
    { name: 'Shipment', params: { shipmentId: params.shipmentId } },
    { name: 'Signing', params },
  ],
});

const AppNavigator = () => {
  const workspace = useWorkspace();
  useWorkspaceLifecycle(workspace, backgroundWork);
  const [isOnTabs, setOnTabs] = useState(true);

  const { data: lock, error } = useAsync(readSigningLock);
  if (lock === undefined && !error) {
    return null;
  }

  const onMoved = state => {
    hideError();
    setOnTabs(state.index === 0);
  };

  return (
    <NavigationContainer
      initialState={lock ? buildLockedState(lock) : undefined}
      theme={theme}
      documentTitle={documentTitle}
      onStateChange={onMoved}
    >
      <Stack.Navigator
        screenListeners={pageTurnListeners}
        screenLayout={renderInBoundary}
        screenOptions={{ headerShown: false }}
      >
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
