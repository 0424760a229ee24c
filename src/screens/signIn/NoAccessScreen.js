import { EmptyState, Screen } from '../../components';
import { useSession } from '../../store/session';

const NoAccessScreen = () => {
  const { notice, canRetry, retry, signOut } = useSession();
  return (
    <Screen title="Moving Inventory">
      <EmptyState
        icon="account-lock-outline"
        title="Ask your carrier for access"
        message={
          notice ??
          'This account belongs to no carrier. Your carrier’s admin can send you an invite link.'
        }
        action={
          canRetry
            ? { label: 'Hand in my work', onPress: retry }
            : { label: 'Back to sign-in', onPress: signOut }
        }
      />
    </Screen>
  );
};

export default NoAccessScreen;
