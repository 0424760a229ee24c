import { StyleSheet, View } from 'react-native';
import { AppText, Checkbox, Row, StatusChip } from '../../components';
import { t } from '../../domain/language';
import { describeRow, outcomeLabels } from '../../domain/orders/importWording';
import { colors, space } from '../../theme';

const tones = {
  created: 'success',
  updated: 'info',
  restored: 'info',
  unchanged: 'warning',
  deleted: 'warning',
};

const ImportedRow = ({ row, isRestoring, onRestore }) => (
  <View style={styles.row}>
    <Row spread wrap>
      <AppText variant="strong">
        {[row.number, row.name].filter(Boolean).join(' · ')}
      </AppText>
      <StatusChip
        tone={tones[row.outcome]}
        label={
          isRestoring && onRestore
            ? t('To be restored')
            : t(outcomeLabels[row.outcome])
        }
      />
    </Row>
    {row.details ? <AppText variant="label">{row.details}</AppText> : null}
    {describeRow(row).map(sentence => (
      <AppText key={sentence}>{sentence}</AppText>
    ))}
    {row.outcome === 'deleted' && onRestore && (
      <Checkbox
        label={t('Restore {number}', { number: row.number })}
        value={isRestoring}
        onChange={onRestore}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    padding: space.md,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
});

export default ImportedRow;
