import { EmptyState, Screen } from '../../components';
import { t } from '../../domain/language';
import { useSession } from '../../store/session';

const StartFailedScreen = () => {
  const { notice, retry } = useSession();
  return (
    <Screen title="Moving Inventory">
      <EmptyState
        icon="alert-circle-outline"
        title={t('The app could not start')}
        message={notice}
        action={{ label: t('Try again'), onPress: retry }}
      />
    </Screen>
  );
};

export default StartFailedScreen;
