import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';

// Holding the visible row in place would hide better search results above it.
const START_AT_TOP = { disabled: true };

const byId = item => item.id;
const renderGap = () => <View style={styles.gap} />;

const List = ({ spaced, flush, header, footer, empty, ...rest }) => (
  <FlashList
    tabIndex={0}
    keyExtractor={byId}
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={START_AT_TOP}
    ItemSeparatorComponent={spaced ? renderGap : undefined}
    ListHeaderComponent={header}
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
