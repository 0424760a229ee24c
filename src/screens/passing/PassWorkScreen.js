import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  errorMessage,
  Loading,
  Notice,
  PillFooter,
  ProgressBar,
  Screen,
} from '../../components';
import { shareFileOnce } from '../../device/share';
import { plural, t } from '../../domain/language';
import { estimateSeconds } from '../../domain/passing/frames';
import { makeWorkFile, prepareMovingCode } from '../../store/actions/giveWork';
import { useAsync } from '../../store/useAsync';
import { useWorkspace } from '../../store/workspace';
import { space } from '../../theme';
import withJob from '../withJob';
import MovingCode from './MovingCode';

// The shortest time after which phones commonly turn their screens off.
const SLEEPS_AFTER_SECONDS = 15;

const PassWorkScreen = ({ navigation, job }) => {
  const workspace = useWorkspace();
  const { id: shipmentId, number, itemCount } = job.shipment;
  // Work got on the next screen goes into the code on the way back.
  const code = useAsync(useIsFocused() ? prepareMovingCode : null, [
    shipmentId,
  ]);
  const [fileProgress, setFileProgress] = useState(null);

  const sendFile = async () => {
    setFileProgress(0);
    const { path, fileName } = await makeWorkFile(
      workspace,
      shipmentId,
      setFileProgress,
    ).finally(() => setFileProgress(null));
    await shareFileOnce(workspace.folder, path, {
      fileName,
      mimeType: 'application/octet-stream',
    });
  };

  return (
    <Screen
      title={t('Pass work · {number}', { number })}
      onBack={navigation.goBack}
      footer={
        <>
          {fileProgress !== null && (
            <ProgressBar label={t('Making the file')} value={fileProgress} />
          )}
          <PillFooter
            secondary={{ label: t('Send as a file'), onPress: sendFile }}
            primary={{
              label: t('Get their pieces'),
              onPress: () => navigation.navigate('GetWork'),
            }}
          />
        </>
      }
    >
      {code.error && (
        <Notice
          tone="error"
          message={errorMessage(code.error)}
          action={{ label: t('Try again'), onPress: code.reload }}
        />
      )}
      {!code.error && !code.data && <Loading label={t('Making the code…')} />}
      {code.data && (
        <>
          <View style={styles.edgeToEdge}>
            <MovingCode frames={code.data.frames} />
          </View>
          <AppText variant="title" center>
            {[
              plural(itemCount, '{count} piece', '{count} pieces'),
              plural(
                estimateSeconds(code.data.frames),
                'about {count} second',
                'about {count} seconds',
              ),
            ].join(' · ')}
          </AppText>
          <AppText center>
            {t(
              'On the other phone, open Scan and point it at this code. No signal is needed.',
            )}
          </AppText>
          <AppText variant="label" center>
            {t('The code leaves out photos. A file carries them too.')}
          </AppText>
          {estimateSeconds(code.data.frames) > SLEEPS_AFTER_SECONDS && (
            <Notice
              icon="gesture-tap"
              message={t(
                'Touch both screens now and then, so that they stay on. If one goes dark, wake it: reading goes on where it stopped.',
              )}
            />
          )}
          {!code.data.isWhole && (
            <Notice
              tone="warning"
              message={t(
                'Some of what this phone downloaded cannot be passed on until it next syncs. Your own work is all here.',
              )}
            />
          )}
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.md, marginTop: -space.md },
});

export default withJob(PassWorkScreen);
