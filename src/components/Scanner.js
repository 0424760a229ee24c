import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { buzz } from '../device/haptics';
import { t } from '../domain/language';
import { colors, space } from '../theme';
import { createScanGate } from '../utils/scanGate';
import CameraView from './CameraView';
import LinkButton from './LinkButton';
import TextField from './TextField';
import { errorMessage, showError } from './toasts';

const Scanner = ({
  onCode,
  caption = t('Point at a barcode'),
  manualLabel = t('Tag number'),
  active = true,
  paused = false,
  children,
}) => {
  const [typed, setTyped] = useState('');
  const [typedError, setTypedError] = useState();
  const [gate] = useState(createScanGate);
  const handling = useRef(false);

  useEffect(() => {
    if (active) {
      gate.resume(Date.now());
    }
  }, [active, gate]);

  const handle = async (code, source, onFailure) => {
    handling.current = true;
    try {
      await onCode(code, source);
    } catch (error) {
      buzz('error');
      onFailure(error);
    }
    handling.current = false;
  };

  const onFrame = code => {
    const ready = !paused && !handling.current;
    if (gate.admit(code, { ready, now: Date.now() })) {
      buzz('scan');
      handle(code, 'scanned', showError);
    }
  };

  const enterTyped = () => {
    if (!typed.trim()) {
      return setTypedError(t('Type a code first.'));
    }
    setTyped('');
    return handle(typed.trim(), 'typed', error => {
      setTyped(typed);
      setTypedError(errorMessage(error));
    });
  };

  return (
    <View style={styles.scanner}>
      <CameraView active={active} caption={caption} onCode={onFrame} />
      <View style={styles.panel}>
        {children}
        <TextField
          label={manualLabel}
          kind="code"
          placeholder={t('Type it instead')}
          enterKeyHint="go"
          submitBehavior="submit"
          value={typed}
          error={typedError}
          onChange={text => {
            setTyped(text);
            setTypedError(undefined);
          }}
          onSubmit={enterTyped}
          right={
            <LinkButton
              label={t('Enter')}
              icon="keyboard-return"
              onPress={enterTyped}
              style={styles.enter}
            />
          }
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  scanner: { flex: 1 },
  panel: { gap: space.sm, padding: space.md, backgroundColor: colors.page },
  enter: { paddingHorizontal: space.md },
});

export default Scanner;
