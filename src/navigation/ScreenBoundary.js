import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppText, EmptyState, errorMessage, Screen } from '../components';
import { t } from '../domain/language';

const FailedScreen = ({ error, resetErrorBoundary }) => {
  const navigation = useContext(NavigationContext);
  return (
    <Screen
      title="Moving Inventory"
      onBack={navigation?.canGoBack() ? navigation.goBack : undefined}
    >
      <EmptyState
        icon="alert-circle-outline"
        title={t('This screen could not be shown')}
        message={t(
          'Everything that you saved is safe on this phone, and so is the item in hand. If it happens again, read the line below to your office.',
        )}
        action={{ label: t('Try again'), onPress: () => resetErrorBoundary() }}
      >
        <AppText selectable center variant="label">
          {errorMessage(error)}
        </AppText>
      </EmptyState>
    </Screen>
  );
};

// The database and sync live above the screens, and outlast one that fails.
const ScreenBoundary = ({ children }) => (
  <ErrorBoundary FallbackComponent={FailedScreen}>{children}</ErrorBoundary>
);

// For a navigator's `screenLayout`.
export const renderInBoundary = ({ children }) => (
  <ScreenBoundary>{children}</ScreenBoundary>
);

export default ScreenBoundary;
