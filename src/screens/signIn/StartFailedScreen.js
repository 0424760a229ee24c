import { EmptyState, Screen } from '../../components';
import { useSession } from '../../store/session';

const StartFailedScreen = () => {
  const { notice, retry } = useSession();
  return (
    <Screen title="Moving Inventory">
      <EmptyState
        icon="alert-circle-outline"
        title="The app could not start"
        message={notice}
        action={{ label: 'Try again', onPress: retry }}
      />
    </Screen>
  );
};

export default StartFailedScreen;
