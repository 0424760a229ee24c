import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../components';
import { t } from '../domain/language';
import { colors, readableWidth, size, space } from '../theme';
import { useIsOffice } from './officeLayout';

const TabBar = ({ state, descriptors, navigation, insets }) =>
  useIsOffice() ? null : (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.row}>
        {state.routes.map((route, index) => {
          const { label, icon } = descriptors[route.key].options;
          const isCurrent = index === state.index;
          const color = isCurrent ? colors.navy : colors.muted;
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={t(label)}
              aria-selected={isCurrent}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, isCurrent && styles.current]}
            >
              <Icon name={icon} color={color} />
              <AppText
                variant={isCurrent ? 'labelStrong' : 'label'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.1}
              >
                {t(label)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  row: { ...readableWidth, flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: size.footer,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderTopWidth: 2,
    borderTopColor: colors.clear,
  },
  current: { borderTopColor: colors.navy },
});

export default TabBar;
