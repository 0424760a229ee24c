import { Screen } from '../../components';
import { useForgetOpenShipment, useLastSignIn } from '../../store/session';
import SignInForm from './SignInForm';
import WelcomePanel from './WelcomePanel';

const SignInScreen = () => {
  const last = useLastSignIn();
  useForgetOpenShipment();
  return (
    <Screen>
      <WelcomePanel />
      {last && <SignInForm last={last} />}
    </Screen>
  );
};

export default SignInScreen;
