import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../components';
import { english, t } from '../domain/language';
import { colors, size, space } from '../theme';
import { tabs } from './routes';

const officePages = [
  { name: 'Crew', label: english('Crew'), icon: 'account-multiple-outline' },
  { name: 'Import', label: english('Import'), icon: 'file-upload-outline' },
  { name: 'Report', label: english('Exports'), icon: 'file-chart-outline' },
];

const places = [...tabs.slice(0, -1), ...officePages, ...tabs.slice(-1)];

// In the office it takes the place of the tabs at the foot.
const OfficeRail = ({ tabName, pageName, onTab, onPage }) => {
  const current = officePages.some(({ name }) => name === pageName)
    ? pageName
    : tabName;
  return (
    <View style={styles.rail}>
      <ScrollView>
        <View role="tablist" aria-orientation="vertical">
          {places.map(place => {
            const { name, label, icon } = place;
            const open = officePages.includes(place) ? onPage : onTab;
            return (
              <Touchable
                key={name}
                role="tab"
                label={t(label)}
                aria-selected={name === current}
                onPress={() => open(name)}
                style={[styles.place, name === current && styles.current]}
              >
                <Icon name={icon} color={colors.onDark} />
                <AppText
                  variant={name === current ? 'labelStrong' : 'label'}
                  color={colors.onDark}
                >
                  {t(label)}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  rail: {
    width: size.rail,
    paddingTop: size.footer,
    backgroundColor: colors.navy,
  },
  place: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderLeftWidth: 3,
    borderRightWidth: 3,
    borderColor: colors.clear,
    outlineOffset: -3,
  },
  current: { backgroundColor: colors.slate, borderLeftColor: colors.amber },
});

export default OfficeRail;
