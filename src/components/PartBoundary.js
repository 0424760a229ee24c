import { ErrorBoundary } from 'react-error-boundary';
import { useTranslator } from './language';
import Notice from './Notice';

const FailedPart = ({ resetErrorBoundary }) => {
  const t = useTranslator();
  return (
    <Notice
      tone="error"
      title={t('This could not be shown')}
      message={t('It is still saved, and the rest works.')}
      action={{ label: t('Try again'), onPress: () => resetErrorBoundary() }}
    />
  );
};

// A row or a card that cannot be drawn fails alone. It is tried again when
// `subject`, the thing that it shows, has changed.
const PartBoundary = ({ subject, children }) => (
  <ErrorBoundary FallbackComponent={FailedPart} resetKeys={[subject]}>
    {children}
  </ErrorBoundary>
);

export default PartBoundary;
