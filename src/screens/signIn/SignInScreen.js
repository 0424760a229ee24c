import { Screen } from '../../components';
import { useLastSignIn } from '../../store/session';
import SignInForm from './SignInForm';
import WelcomePanel from './WelcomePanel';

const SignInScreen = () => {
  const last = useLastSignIn();
  return (
    <Screen>
      <WelcomePanel />
      {last && <SignInForm last={last} />}
    </Screen>
  );
};

export default SignInScreen;
