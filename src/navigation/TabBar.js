import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../components';
import { colors, readableWidth, size, space } from '../theme';
import { useIsOffice } from './officeLayout';

const TabBar = ({ state, descriptors, navigation, insets }) =>
  useIsOffice() ? null : (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.row}>
        {state.routes.map((route, index) => {
          const isCurrent = index === state.index;
          const color = isCurrent ? colors.navy : colors.muted;
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={route.name}
              aria-selected={isCurrent}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, isCurrent && styles.current]}
            >
              <Icon name={descriptors[route.key].options.icon} color={color} />
              <AppText
                variant={isCurrent ? 'labelStrong' : 'label'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {route.name}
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
