import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Icon } from '../../components';
import { t } from '../../domain/language';
import { colors, space } from '../../theme';

const WelcomePanel = () => {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingTop: top + space.xl }]}>
      <Icon name="truck-outline" size={56} color={colors.onDark} />
      <AppText
        role="heading"
        variant="display"
        color={colors.onDark}
        center
        maxFontSizeMultiplier={1.3}
      >
        Moving Inventory
      </AppText>
      <AppText color={colors.onDark} center maxFontSizeMultiplier={1.5}>
        {t('Tag, sign and hand over, even offline.')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    maxHeight: 340,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
    backgroundColor: colors.navy,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
  },
});

export default WelcomePanel;
