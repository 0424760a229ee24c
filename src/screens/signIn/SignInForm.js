import { Notice, PillButton, TextField, useForm } from '../../components';
import { isBrowser } from '../../device/appInfo';
import { signInSchema } from '../../domain/accounts/signIn';
import { t } from '../../domain/language';
import { signIn, useSession } from '../../store/session';

const SignInForm = ({ last }) => {
  const { notice } = useSession();
  const form = useForm(signInSchema({ allowHttp: __DEV__ }), last);
  const submit = form.submit(signIn);

  return (
    <>
      {notice ? <Notice tone="warning" message={notice} /> : null}
      <TextField
        label={t('Work e-mail')}
        kind="email"
        onSubmit={submit}
        {...form.field('email')}
      />
      {/* A browser can only use the server that it was loaded from. */}
      {!isBrowser && (
        <TextField
          label={t('Carrier’s server')}
          kind="plain"
          placeholder="moves.example.com"
          hint={t('You can paste your invite link here.')}
          onSubmit={submit}
          {...form.field('serverUrl')}
        />
      )}
      <PillButton label={t('Sign in')} onPress={submit} />
    </>
  );
};

export default SignInForm;
