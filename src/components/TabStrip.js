import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const Tab = ({ label, current, snug, onPress }) => (
  <Touchable
    role="tab"
    aria-selected={current}
    onPress={onPress}
    style={[styles.tab, snug && styles.snug, current && styles.current]}
  >
    <AppText
      variant={current ? 'strong' : 'body'}
      color={current ? colors.navy : colors.text}
      maxFontSizeMultiplier={snug ? 1.2 : 1.5}
    >
      {label}
    </AppText>
  </Touchable>
);

// `snug` tabs share the width, so that a few of them fit a small phone.
const TabStrip = ({ options, value, onChange, label, snug, style }) => (
  <View style={[styles.strip, style]}>
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={snug && styles.snugRow}
    >
      <View
        role="tablist"
        aria-label={label}
        style={[styles.tabs, snug && styles.grow]}
      >
        {options.map(option => (
          <Tab
            key={String(option.value)}
            label={
              option.count === undefined
                ? option.label
                : `${option.label} ${option.count}`
            }
            current={option.value === value}
            snug={snug}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  </View>
);

const styles = StyleSheet.create({
  strip: { backgroundColor: colors.card },
  tabs: { flexDirection: 'row' },
  tab: {
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingTop: space.xs,
    borderBottomWidth: 3,
    borderBottomColor: colors.clear,
  },
  grow: { flexGrow: 1 },
  snugRow: { flexGrow: 1, paddingHorizontal: 6 },
  snug: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 3 },
  current: { borderBottomColor: colors.navy },
});

export default TabStrip;
