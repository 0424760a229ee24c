import { EmptyState, Screen } from '../../components';

const HaltedStep = ({ frame, state, onLeave }) => (
  <Screen {...frame} title="Signing">
    <EmptyState
      icon="file-alert-outline"
      title={state.problem}
      message={
        state.isLocked
          ? 'Signing can’t go on. Please hand the phone back to the crew.'
          : undefined
      }
      action={{
        label: state.isLocked ? 'Leave signing' : 'Go back',
        onPress: onLeave,
      }}
    />
  </Screen>
);

export default HaltedStep;
