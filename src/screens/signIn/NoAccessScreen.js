import { EmptyState, LinkButton, Loading, Screen } from '../../components';
import { useSession } from '../../store/session';

const NoAccessScreen = () => {
  const { notice, canRetry, isHandingIn, retry, signOut } = useSession();
  const back = { label: 'Back to sign-in', onPress: signOut };
  return (
    <Screen title="Moving Inventory">
      {isHandingIn ? (
        <Loading label="Handing in unsent work…" />
      ) : (
        <EmptyState
          icon="account-lock-outline"
          title="Ask your carrier for access"
          message={
            notice ??
            'This account belongs to no carrier. Your carrier’s admin can send you an invite link.'
          }
          action={
            canRetry ? { label: 'Hand in my work', onPress: retry } : back
          }
        >
          {canRetry && <LinkButton {...back} />}
        </EmptyState>
      )}
    </Screen>
  );
};

export default NoAccessScreen;
