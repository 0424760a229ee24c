import { PillFooter, Screen } from '../../components';
import { phrase } from '../../domain/documents/phrase';
import DocumentReader from './DocumentReader';

// Both parties read and make their remarks before either signs. A signer who
// comes back to read more has `onBackToSigning`.
const ReviewStep = ({ frame, reading, onBackToSigning }) => {
  const { flow, say } = reading;
  const button = (key, onPress) => ({ label: say(phrase(key)), onPress });
  return (
    <Screen
      {...frame}
      {...(onBackToSigning && { onBack: onBackToSigning })}
      title={say(
        phrase(onBackToSigning ? 'review.wholeDocument' : 'review.title'),
      )}
      scroll={false}
      footer={
        onBackToSigning ? (
          <PillFooter
            primary={button('review.backToSigning', onBackToSigning)}
          />
        ) : (
          <PillFooter
            secondary={button('review.cannotSign', flow.beginRefusal)}
            primary={button('review.continue', flow.beginSigning)}
          />
        )
      }
    >
      <DocumentReader reading={reading} />
    </Screen>
  );
};

export default ReviewStep;
