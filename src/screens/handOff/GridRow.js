import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../components';
import { t } from '../../domain/language';
import { colors, tones } from '../../theme';
import cellStyles, { CELL_GAP } from './cellStyles';
import GridCell from './GridCell';

const renderCell = ({ no, itemId, voided }, at, onOpen) =>
  itemId ? (
    <GridCell key={at} no={no} itemId={itemId} onOpen={onOpen} />
  ) : (
    <View
      key={at}
      accessible={no !== undefined}
      style={[cellStyles.cell, voided && styles.voided]}
    >
      {no !== undefined && (
        <>
          <AppText color={colors.muted} maxFontSizeMultiplier={1.4}>
            {no}
          </AppText>
          <AppText variant="label" maxFontSizeMultiplier={1.2}>
            {voided ? t('void') : t('unused')}
          </AppText>
        </>
      )}
    </View>
  );

const GridRow = ({ cells, columns, onOpen }) => (
  <Row top gap={CELL_GAP} style={styles.row}>
    {Array.from({ length: columns }, (_, at) =>
      renderCell(cells[at] ?? {}, at, onOpen),
    )}
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingVertical: CELL_GAP / 2 },
  voided: { backgroundColor: tones.neutral.fill },
});

export default GridRow;
