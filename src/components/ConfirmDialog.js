import { useContext, useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { colors, radius, size, space } from '../theme';
import AppText from './AppText';
import { useTranslator } from './language';
import Loading from './Loading';
import Notice from './Notice';
import Overlay from './Overlay';
import PillFooter from './PillFooter';
import { errorMessage } from './toasts';
import TrainingBanner from './TrainingBanner';
import TrainingContext from './TrainingContext';
import useAction from './useAction';

const ASKING = { step: 'asking' };

const ConfirmDialog = ({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  workingMessage,
  doneMessage,
  danger,
  confirmDisabled,
  onConfirm,
  onClose,
  onDone,
  children,
}) => {
  const t = useTranslator();
  const [{ step, failure }, setState] = useState(ASKING);
  const training = useContext(TrainingContext);

  const close = () => {
    setState(ASKING);
    onClose();
  };
  const finish = () => {
    close();
    onDone?.();
  };
  const [confirm] = useAction(async () => {
    setState({ step: 'working' });
    try {
      await onConfirm();
    } catch (error) {
      return setState({ step: 'failed', failure: errorMessage(error) });
    }
    return doneMessage ? setState({ step: 'done' }) : finish();
  });

  if (!visible) {
    return null;
  }
  const leave = { asking: close, failed: close, done: finish }[step];
  return (
    <Overlay label={title} onClose={() => leave?.()}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.centre}
        >
          <View style={styles.dialog}>
            {training && <TrainingBanner style={styles.banner} />}
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {step === 'working' && (
              <Loading label={workingMessage ?? t('Working…')} />
            )}
            {step === 'done' && (
              <>
                <Notice tone="success" message={doneMessage} />
                <PillFooter primary={{ label: t('Done'), onPress: finish }} />
              </>
            )}
            {leave === close && (
              <>
                {message ? <AppText>{message}</AppText> : null}
                {children}
                {failure && <Notice tone="error" message={failure} />}
                <PillFooter
                  secondary={{
                    label: cancelLabel ?? t('Cancel'),
                    onPress: close,
                  }}
                  primary={{
                    label: failure
                      ? t('Try again')
                      : (confirmLabel ?? t('Confirm')),
                    variant: danger ? 'danger' : 'primary',
                    disabled: confirmDisabled,
                    onPress: confirm,
                  }}
                />
              </>
            )}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: size.footer,
  },
  banner: { borderRadius: radius.sm },
  dialog: {
    width: '100%',
    maxWidth: size.dialog,
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
});

export default ConfirmDialog;
