import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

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
        {options.map(option => {
          const current = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-selected={current}
              onPress={() => onChange(option.value)}
              style={[
                styles.tab,
                snug && styles.snug,
                current && styles.current,
              ]}
            >
              <AppText
                variant={current ? 'strong' : 'body'}
                color={current ? colors.navy : colors.text}
                maxFontSizeMultiplier={snug ? 1.2 : 1.5}
              >
                {option.count === undefined
                  ? option.label
                  : `${option.label} ${option.count}`}
              </AppText>
            </Touchable>
          );
        })}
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
