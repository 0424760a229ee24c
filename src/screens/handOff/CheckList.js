import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { EmptyState, List, SectionHeading } from '../../components';
import { t } from '../../domain/language';
import { useCheckOff } from '../../store/handOffs';
import { size, space } from '../../theme';
import CarryOverOffers from './CarryOverOffers';
import { CELL_GAP, CELL_SIDE } from './cellStyles';
import ExtraRow from './ExtraRow';
import GridRow from './GridRow';
import GroupHeading from './GroupHeading';
import ItemCheckRow from './ItemCheckRow';
import RestHeading from './RestHeading';
import useRows from './useRows';

const MOST_COLUMNS = 10;

const ROWS = {
  heading: SectionHeading,
  cells: GridRow,
  piece: ItemCheckRow,
  group: GroupHeading,
  rest: RestHeading,
  extra: ExtraRow,
};

const renderRow = (row, onOpen) => {
  const RowOfType = ROWS[row.type];
  return <RowOfType {...row} onOpen={onOpen} />;
};

const findRowType = row => row.type;

const useColumns = () => {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, size.readable) - 2 * space.md + CELL_GAP;
  const side = CELL_SIDE * Math.min(Math.max(fontScale, 1), 1.2);
  return Math.min(MOST_COLUMNS, Math.floor(room / (side + CELL_GAP)));
};

// Each cell and row watches its own piece, so a tap does not render the list.
const CheckList = ({ view, onOpen }) => {
  const { handOff } = useCheckOff();
  const rows = useRows(view, useColumns());

  return (
    <List
      data={rows}
      header={<CarryOverOffers handOff={handOff} />}
      getItemType={findRowType}
      renderItem={({ item }) => renderRow(item, onOpen)}
      contentContainerStyle={styles.content}
      empty={
        <EmptyState
          icon="check-all"
          title={t('Nothing is outstanding')}
          message={t('The hand-off is ready to sign.')}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md },
});

export default memo(CheckList);
