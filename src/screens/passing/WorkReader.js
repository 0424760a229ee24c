import { StyleSheet, View } from 'react-native';
import {
  AppText,
  CameraView,
  EmptyState,
  Loading,
  PillFooter,
  ProgressBar,
  Screen,
} from '../../components';
import { space } from '../../theme';
import Arrival from './Arrival';
import { useWorkReading } from './useWorkReading';

const describeProgress = ({ progress, isStoring }) => {
  if (isStoring) {
    return 'Checking and saving…';
  }
  return progress > 0
    ? `${Math.floor(progress * 100)}% read. Keep holding the phone there.`
    : 'Ask your colleague to open the shipment and tap Pass work.';
};

// `onDone` gets the shipment that the work belongs to.
const WorkReader = ({ active = true, fileAddress, onBack, onDone }) => {
  const reading = useWorkReading(fileAddress);
  const { arrival, failure, isStoring, readAgain } = reading;
  const frame = { title: 'Get their pieces', onBack };

  if (arrival) {
    return (
      <Screen
        {...frame}
        footer={
          <PillFooter
            secondary={{ label: 'Another phone', onPress: readAgain }}
            primary={{ label: 'Done', onPress: () => onDone(arrival.shipment) }}
          />
        }
      >
        <Arrival arrival={arrival} />
      </Screen>
    );
  }

  return (
    <Screen
      {...frame}
      scroll={false}
      footer={
        <PillFooter
          secondary={{
            label: 'Open a file',
            disabled: isStoring,
            onPress: reading.openFile,
          }}
          primary={failure && { label: 'Scan again', onPress: readAgain }}
        />
      }
    >
      {failure ? (
        <EmptyState
          scroll
          icon="alert-circle-outline"
          title="That could not be read"
          message={failure}
        />
      ) : (
        <>
          {isStoring ? (
            <Loading />
          ) : (
            <CameraView
              square
              active={active}
              caption="Point at their moving code"
              whenRefused="Reading a code needs the camera. You can still open their work as a file."
              onCode={reading.onCode}
            />
          )}
          <View style={styles.panel}>
            <ProgressBar label="Work read" value={reading.progress} />
            <AppText center>{describeProgress(reading)}</AppText>
          </View>
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: space.md },
});

export default WorkReader;
