import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const TabStrip = ({ options, value, onChange, label, style }) => (
  <View style={[styles.strip, style]}>
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {options.map(option => {
          const current = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-selected={current}
              onPress={() => onChange(option.value)}
              style={[styles.tab, current && styles.current]}
            >
              <AppText
                variant={current ? 'strong' : 'body'}
                color={current ? colors.navy : colors.text}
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
  current: { borderBottomColor: colors.navy },
});

export default TabStrip;
