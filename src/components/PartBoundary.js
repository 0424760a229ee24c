import { ErrorBoundary } from 'react-error-boundary';
import Notice from './Notice';

const FailedPart = ({ resetErrorBoundary }) => (
  <Notice
    tone="error"
    title="This could not be shown"
    message="It is still saved, and the rest works."
    action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
  />
);

// A row or a card that cannot be drawn fails alone. It is tried again when
// `subject`, the thing that it shows, has changed.
const PartBoundary = ({ subject, children }) => (
  <ErrorBoundary FallbackComponent={FailedPart} resetKeys={[subject]}>
    {children}
  </ErrorBoundary>
);

export default PartBoundary;
