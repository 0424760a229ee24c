import { Pressable, StyleSheet, View } from 'react-native';
import { AppText, StatusChip } from '../../components';
import { listCustodyLabels } from '../../domain/custody';
import { t } from '../../domain/language';
import { attentionReasons } from '../../domain/office/attention';
import { describeRoute } from '../../domain/office/shipmentTable';
import { colors, size, space, tones } from '../../theme';
import { formatShortDate } from '../../utils/dates';
import { tableColumns } from './tableColumns';

const Cell = ({ column, children }) => (
  <View role="gridcell" style={[styles.cell, tableColumns[column].style]}>
    {children}
  </View>
);

const TableRow = ({
  shipment,
  attention = [],
  isOpen,
  isTabStop,
  onFocus,
  onOpen,
}) => {
  const [gravest, ...others] = attention.map(
    ({ reason }) => attentionReasons[reason],
  );
  const whereabouts = listCustodyLabels(shipment).filter(
    ({ tone }) => tone === 'info',
  );
  return (
    <Pressable
      role="row"
      aria-selected={isOpen}
      tabIndex={isTabStop ? 0 : -1}
      onFocus={() => onFocus(shipment.id)}
      onPress={() => onOpen(shipment)}
      style={({ hovered, pressed }) => [
        styles.row,
        (hovered || pressed) && styles.pointed,
        isOpen && styles.open,
      ]}
    >
      <Cell column="number">
        <AppText variant="strong">{shipment.number}</AppText>
        {shipment.source === 'training' && (
          <AppText variant="labelStrong" color={colors.warning}>
            {t('TRAINING')}
          </AppText>
        )}
      </Cell>
      <Cell column="customer">
        <AppText numberOfLines={2}>{shipment.customerName}</AppText>
      </Cell>
      <Cell column="route">
        <AppText numberOfLines={2}>{describeRoute(shipment)}</AppText>
      </Cell>
      <Cell column="moveDate">
        <AppText>{formatShortDate(shipment.moveDate)}</AppText>
      </Cell>
      <Cell column="itemCount">
        <AppText>{shipment.itemCount}</AppText>
      </Cell>
      <Cell column="status">
        {/* A job with something unsettled is never green. */}
        <StatusChip status={shipment.status} tone={gravest?.tone} />
        {whereabouts.map(({ code, label }) => (
          <AppText key={code} variant="label">
            {label}
          </AppText>
        ))}
        {gravest && (
          <AppText variant="labelStrong" color={tones[gravest.tone].ink}>
            {others.length > 0
              ? `${t(gravest.label)}, +${others.length}`
              : t(gravest.label)}
          </AppText>
        )}
      </Cell>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    paddingLeft: space.xs,
    borderLeftWidth: space.xs,
    borderLeftColor: colors.clear,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    outlineOffset: -2,
    // Clear of the headings, when the keyboard brings a row into view.
    scrollMarginTop: size.target,
  },
  pointed: { backgroundColor: colors.page },
  open: { backgroundColor: colors.field, borderLeftColor: colors.navy },
  cell: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: 2,
    paddingLeft: space.sm,
    paddingRight: space.xs,
    paddingVertical: space.xs,
  },
});

export default TableRow;
