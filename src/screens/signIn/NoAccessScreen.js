import { EmptyState, LinkButton, Loading, Screen } from '../../components';
import { t } from '../../domain/language';
import { useSession } from '../../store/session';

const NoAccessScreen = () => {
  const { notice, canRetry, isHandingIn, retry, signOut } = useSession();
  const back = { label: t('Back to sign-in'), onPress: signOut };
  return (
    <Screen title="Moving Inventory">
      {isHandingIn ? (
        <Loading label={t('Handing in unsent work…')} />
      ) : (
        <EmptyState
          icon="account-lock-outline"
          title={t('Ask your carrier for access')}
          message={
            notice ??
            t(
              'This account belongs to no carrier. Your carrier’s admin can send you an invite link.',
            )
          }
          action={
            canRetry ? { label: t('Hand in my work'), onPress: retry } : back
          }
        >
          {canRetry && <LinkButton {...back} />}
        </EmptyState>
      )}
    </Screen>
  );
};

export default NoAccessScreen;
