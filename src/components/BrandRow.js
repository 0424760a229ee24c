import { StyleSheet, View } from 'react-native';
import { t } from '../domain/language';
import { colors, readableWidth, space } from '../theme';
import { formatWeekday } from '../utils/dates';
import { useToday } from '../utils/useToday';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

const BrandRow = ({ userName }) => {
  const today = useToday();
  return (
    <Row style={styles.row}>
      <Icon name="truck-outline" size={28} color={colors.onDark} />
      <AppText
        variant="title"
        color={colors.onDark}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.name}
      >
        Moving Inventory
      </AppText>
      <View style={styles.greeting}>
        {Boolean(userName) && (
          <AppText
            color={colors.onDark}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {t('Hello {name}', { name: userName.split(' ')[0] })}
          </AppText>
        )}
        <AppText
          variant="label"
          color={colors.onDark}
          maxFontSizeMultiplier={1.2}
        >
          {formatWeekday(today)}
        </AppText>
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {
    ...readableWidth,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  name: { flexShrink: 0 },
  greeting: { flex: 1, alignItems: 'flex-end' },
});

export default BrandRow;
