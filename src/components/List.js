import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import PartBoundary from './PartBoundary';

// Holding the visible row in place would hide better search results above it.
const START_AT_TOP = { disabled: true };

// A screenful in one pass. Two rows at a time, each pass would lay out anew.
const FIRST_ROWS = { initialDrawBatchSize: 8 };

const byId = item => item.id;
const renderGap = () => <View style={styles.gap} />;

// A boundary catches only what is drawn beneath it.
const ListEntry = ({ renderItem, info }) => renderItem(info);

const List = ({
  spaced,
  flush,
  header,
  footer,
  empty,
  renderItem,
  ...rest
}) => (
  <FlashList
    tabIndex={0}
    keyExtractor={byId}
    keyboardShouldPersistTaps="handled"
    overrideProps={FIRST_ROWS}
    maintainVisibleContentPosition={START_AT_TOP}
    ItemSeparatorComponent={spaced ? renderGap : undefined}
    renderItem={info => (
      <PartBoundary subject={info.item}>
        <ListEntry renderItem={renderItem} info={info} />
      </PartBoundary>
    )}
    ListHeaderComponent={
      header && <PartBoundary subject={header}>{header}</PartBoundary>
    }
    ListFooterComponent={footer}
    ListEmptyComponent={empty}
    contentContainerStyle={flush ? undefined : styles.padded}
    {...rest}
  />
);

const styles = StyleSheet.create({
  padded: { padding: space.md },
  gap: { height: space.sm },
});

export default List;
