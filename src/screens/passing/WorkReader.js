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
import { t } from '../../domain/language';
import { space } from '../../theme';
import Arrival from './Arrival';
import { useWorkReading } from './useWorkReading';

const describeProgress = ({ progress, isStoring }) => {
  if (isStoring) {
    return t('Checking and saving…');
  }
  return progress > 0
    ? t('{percent}% read. Keep holding the phone there.', {
        percent: Math.floor(progress * 100),
      })
    : t('Ask your colleague to open the shipment and tap Pass work.');
};

// `onDone` gets the shipment that the work belongs to.
const WorkReader = ({ active = true, fileAddress, onBack, onDone }) => {
  const reading = useWorkReading(fileAddress);
  const { arrival, failure, isStoring, readAgain } = reading;
  const frame = { title: t('Get their pieces'), onBack };

  if (arrival) {
    return (
      <Screen
        {...frame}
        footer={
          <PillFooter
            secondary={{ label: t('Another phone'), onPress: readAgain }}
            primary={{
              label: t('Done'),
              onPress: () => onDone(arrival.shipment),
            }}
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
            label: t('Open a file'),
            disabled: isStoring,
            onPress: reading.openFile,
          }}
          primary={failure && { label: t('Scan again'), onPress: readAgain }}
        />
      }
    >
      {failure ? (
        <EmptyState
          scroll
          icon="alert-circle-outline"
          title={t('That could not be read')}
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
              caption={t('Point at their moving code')}
              whenDenied={t(
                'Reading a code needs the camera. You can still open their work as a file.',
              )}
              onCode={reading.onCode}
            />
          )}
          <View style={styles.panel}>
            <ProgressBar label={t('Work read')} value={reading.progress} />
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
