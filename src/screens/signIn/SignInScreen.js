import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '../../components';
import { useForgetOpenShipment, useLastSignIn } from '../../store/session';
import { size, space } from '../../theme';
import SignInForm from './SignInForm';
import WelcomePanel from './WelcomePanel';

const SignInScreen = () => {
  const last = useLastSignIn();
  useForgetOpenShipment();
  return (
    <Screen scroll={false} wide>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}
      >
        <WelcomePanel />
        <View style={styles.form}>{last && <SignInForm last={last} />}</View>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  form: {
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    gap: space.sm,
    padding: space.xl,
  },
});

export default SignInScreen;
