import { EmptyState, Screen } from '../../components';
import { useTranslator } from '../../components/language';
import useErrorText from './useErrorText';

const HaltedStep = ({ frame, state, onLeave }) => {
  const t = useTranslator();
  const describeError = useErrorText();
  return (
    <Screen {...frame} title={t('Signing')}>
      <EmptyState
        icon="file-alert-outline"
        title={describeError(state.problem)}
        message={
          state.isLocked
            ? t('Signing can’t go on. Please hand the phone back to the crew.')
            : undefined
        }
        action={{
          label: state.isLocked ? t('Leave signing') : t('Go back'),
          onPress: onLeave,
        }}
      />
    </Screen>
  );
};

export default HaltedStep;
