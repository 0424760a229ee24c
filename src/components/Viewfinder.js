import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import BarcodeCamera from '../device/BarcodeCamera';
import { colors, radius, space } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';

const Viewfinder = ({ live, caption, square, onCode }) => {
  const [torch, setTorch] = useState(false);
  return (
    <View style={styles.view}>
      {live && (
        <BarcodeCamera
          onCode={onCode}
          torch={torch}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.frame, square && styles.square]} />
      <View style={styles.caption}>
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
          {square ? 'Fill the frame with it' : 'Code 128, Code 39, QR or EAN'}
        </AppText>
      </View>
      <IconButton
        icon={torch ? 'flashlight' : 'flashlight-off'}
        label="Torch"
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
    gap: space.lg,
    padding: space.lg,
    overflow: 'hidden',
    backgroundColor: colors.camera,
  },
  frame: {
    width: '85%',
    maxWidth: 360,
    height: 190,
    flexShrink: 1,
    borderRadius: radius.sheet,
    borderWidth: 3,
    borderColor: colors.onDark,
    // Dims everything outside the frame.
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
  square: { width: 280, height: 280 },
  caption: {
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
