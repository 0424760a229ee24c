import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import BarcodeCamera from '../device/BarcodeCamera';
import { t } from '../domain/language';
import { colors, radius, size, space } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';

const FRAME = { width: 300, height: 190 };

const measure = ({ nativeEvent: { layout } }) => ({
  width: Math.round(layout.width),
  height: Math.round(layout.height),
});

// The camera reads only what is in the frame, which must lie in its middle.
const Viewfinder = ({ live, caption, square, onCode }) => {
  const [torch, setTorch] = useState(false);
  const [frame, setFrame] = useState(FRAME);
  const [captionHeight, setCaptionHeight] = useState(0);
  return (
    <View
      style={[styles.view, { paddingVertical: captionHeight + 2 * space.sm }]}
    >
      {live && (
        <BarcodeCamera
          onCode={onCode}
          frame={frame}
          torch={torch}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        testID="scan-frame"
        style={[styles.frame, square && styles.square]}
        onLayout={event => setFrame(measure(event))}
      />
      <View
        style={styles.caption}
        onLayout={event => setCaptionHeight(measure(event).height)}
      >
        <AppText
          maxFontSizeMultiplier={1.3}
          variant="strong"
          color={colors.onDark}
          center
        >
          {caption}
        </AppText>
        <AppText
          maxFontSizeMultiplier={1.3}
          variant="label"
          color={colors.onDark}
          center
        >
          {square
            ? t('Fill the frame with it')
            : t('Code 128, Code 39, QR or EAN')}
        </AppText>
      </View>
      <IconButton
        icon={torch ? 'flashlight' : 'flashlight-off'}
        label={t('Torch')}
        selected={torch}
        color={torch ? colors.text : colors.onDark}
        onPress={() => setTorch(!torch)}
        style={[styles.torch, torch && styles.lit]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  view: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    overflow: 'hidden',
    backgroundColor: colors.camera,
  },
  frame: {
    width: '85%',
    maxWidth: 360,
    height: FRAME.height,
    minHeight: 2 * size.target,
    flexShrink: 1,
    borderRadius: radius.sheet,
    borderWidth: 3,
    borderColor: colors.onDark,
    // Dims everything outside the frame.
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
  square: { width: '100%', height: 340 },
  caption: {
    position: 'absolute',
    bottom: space.sm,
    maxWidth: '95%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.navy,
  },
  torch: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.navy,
  },
  lit: { backgroundColor: colors.amber },
});

export default Viewfinder;
