import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ListRow, SectionHeading, TagSticker } from '../../components';
import { translateItemName } from '../../domain/catalog/translate';
import { t } from '../../domain/language';
import { fetchFoundItem } from '../../store/actions/itemSearch';
import { useWorkspace } from '../../store/workspace';
import { space } from '../../theme';

const FoundItems = ({ items }) => {
  const navigation = useNavigation();
  const workspace = useWorkspace();

  const open = async item => {
    const { shipmentId, id: itemId } = item;
    await fetchFoundItem(workspace, item);
    navigation.navigate('Shipment', { shipmentId });
    navigation.navigate('ItemEditor', { shipmentId, itemId });
  };

  return (
    <View style={styles.found}>
      <SectionHeading title={t('Pieces')} />
      {items.map(({ item, colour, shipment }) => (
        <ListRow
          key={item.id}
          chevron
          left={<TagSticker label={item.tagLabel} colour={colour} />}
          title={translateItemName(item.name)}
          subtitle={`${shipment.customerName} · ${shipment.number}`}
          onPress={() => open(item)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  found: { paddingBottom: space.md },
});

export default FoundItems;
