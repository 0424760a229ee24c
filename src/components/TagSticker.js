import { StyleSheet, View } from 'react-native';
import { radius, rollColors, space } from '../theme';
import AppText from './AppText';

const TagSticker = ({ label, colour, large, voided }) => {
  const { fill, ink, edge } = rollColors[colour] ?? rollColors.white;
  return (
    <View
      style={[
        styles.sticker,
        large && styles.large,
        { backgroundColor: fill, borderColor: edge },
      ]}
    >
      <AppText
        variant={large ? 'display' : 'strong'}
        color={ink}
        center
        maxFontSizeMultiplier={1.5}
        style={voided && styles.voided}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  sticker: {
    minWidth: 48,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.sm,
    borderWidth: 1,
  },
  large: {
    minWidth: 80,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  voided: { textDecorationLine: 'line-through' },
});

export default TagSticker;
