import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import { t } from '../../domain/language';
import { chooseNextSort } from '../../domain/office/shipmentTable';
import { colors, space } from '../../theme';
import { tableColumns } from './tableColumns';

const TableHeadings = ({ sort, onSort }) => (
  <View role="row" style={styles.row}>
    {Object.entries(tableColumns).map(([column, { label, style }]) => {
      const isSorted = sort?.column === column;
      const direction = sort?.isDescending ? 'descending' : 'ascending';
      return (
        <View
          key={column}
          role="columnheader"
          aria-sort={isSorted ? direction : undefined}
          style={style}
        >
          <Touchable
            label={t(label)}
            style={styles.heading}
            onPress={() => onSort(chooseNextSort(sort, column))}
          >
            <AppText variant="labelStrong" color={colors.navy}>
              {t(label)}
            </AppText>
            {isSorted && (
              <Icon
                name={sort.isDescending ? 'arrow-down' : 'arrow-up'}
                size={16}
              />
            )}
          </Touchable>
        </View>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingLeft: space.sm,
    backgroundColor: colors.field,
    position: 'sticky',
    top: 0,
    zIndex: 1,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: space.sm,
  },
});

export default TableHeadings;
