import { Loading, Screen } from '../components';
import NoAccessScreen from '../screens/signIn/NoAccessScreen';
import SignInScreen from '../screens/signIn/SignInScreen';
import StartFailedScreen from '../screens/signIn/StartFailedScreen';
import { useSession, useSessionLifecycle } from '../store/session';
import { WorkspaceContext } from '../store/workspace';
import AppNavigator from './AppNavigator';
import ScreenBoundary from './ScreenBoundary';

const SessionGate = () => {
  useSessionLifecycle();
  const { phase, workspace } = useSession();

  switch (phase) {
    case 'signedIn':
      return (
        <WorkspaceContext key={workspace.instance} value={workspace}>
          <ScreenBoundary>
            <AppNavigator />
          </ScreenBoundary>
        </WorkspaceContext>
      );
    case 'signedOut':
      return <SignInScreen />;
    case 'noOrg':
      return <NoAccessScreen />;
    case 'failed':
      return <StartFailedScreen />;
    default:
      return (
        <Screen title="Moving Inventory">
          <Loading />
        </Screen>
      );
  }
};

export default SessionGate;
