import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { hideError, ToastHost } from '../components';
import { pageTurnListeners } from '../device/window/openWindows';
import { isAtPageAddress } from '../device/pageAddress';
import { readSigningLock } from '../store/actions/signingLock';
import { useAsync } from '../store/useAsync';
import { useWorkspace, useWorkspaceLifecycle } from '../store/workspace';
import { colors } from '../theme';
import { getPathFromState, getStateFromPath } from './addresses';
import OfficeFrame from './OfficeFrame';
import { useIsOffice } from './officeLayout';
import { backgroundWork, stackScreens } from './routes';
import { renderInBoundary } from './ScreenBoundary';
import TabNavigator from './TabNavigator';
import { useOpenedFiles } from './useOpenedFiles';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

const documentTitle = { formatter: () => 'Moving Inventory' };

const linking = { prefixes: [], getPathFromState, getStateFromPath };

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
  const navigation = useNavigationContainerRef();
  const [state, setState] = useState();
  // A crew's phone starts on its list, unless it was given a page's address.
  const isOffice = useIsOffice();
  const [hasAddresses] = useState(() => isOffice || isAtPageAddress());

  useOpenedFiles(navigation, state);

  const { data: lock, error } = useAsync(readSigningLock);
  if (lock === undefined && !error) {
    return null;
  }

  const onMoved = moved => {
    hideError();
    setState(moved);
  };

  return (
    <NavigationContainer
      initialState={lock ? buildLockedState(lock) : undefined}
      ref={navigation}
      linking={hasAddresses ? linking : undefined}
      theme={theme}
      onReady={() => setState(navigation.getRootState())}
      documentTitle={documentTitle}
      onStateChange={onMoved}
    >
      <OfficeFrame navigation={navigation} state={state}>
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
      </OfficeFrame>
      <ToastHost onTab={!isOffice && !state?.index} />
    </NavigationContainer>
  );
};

export default AppNavigator;
