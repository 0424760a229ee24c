import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ChipGroup,
  EmptyState,
  IconButton,
  List,
  ListRow,
  PillFooter,
  Screen,
  SectionHeading,
  TagSticker,
  showToast,
} from '../../components';
import { shareText } from '../../device/shareText';
import { translateRoomName } from '../../domain/catalog/translate';
import { listHolders } from '../../domain/custody';
import { toggleItems } from '../../domain/custody/checkOff/choosing';
import {
  describeItemName,
  writePullList,
} from '../../domain/custody/checkOff/wording';
import { listByPlace, translatePlace } from '../../domain/custody/places';
import { plural, t } from '../../domain/language';
import { lastName } from '../../domain/orders/names';
import { regroupItems } from '../../store/actions/handOffs';
import { useWorkspace } from '../../store/workspace';
import { space } from '../../theme';
import withJob from '../withJob';
import PlaceSheet from './PlaceSheet';
import RangeField from './RangeField';

const listRows = groups =>
  groups.flatMap(({ place, entries }) => [
    {
      id: `place/${place}`,
      title: translatePlace(place) || t('No vault'),
      itemIds: entries.map(({ item }) => item.id),
    },
    ...entries.map(entry => ({ ...entry, id: `${place}/${entry.item.id}` })),
  ]);

// Where one holder keeps the shipment's items. Moving them needs no signature.
const VaultsScreen = ({ job, navigation }) => {
  const workspace = useWorkspace();
  const [holderKey, setHolderKey] = useState(null);
  const [pickedIds, setPickedIds] = useState([]);
  const [isMoving, setMoving] = useState(false);
  const title = t('Vaults · {name}', {
    name: lastName(job.shipment.customerName),
  });
  const holders = listHolders(job).filter(one => one.party.kind !== 'customer');
  const holder = holders.find(({ key }) => key === holderKey) ?? holders[0];
  if (!holder) {
    return (
      <Screen title={title} onBack={navigation.goBack}>
        <EmptyState
          icon="warehouse"
          title={t('No crew or warehouse holds any item')}
        />
      </Screen>
    );
  }

  const groups = listByPlace(job, holder.party);
  const picked = new Set(pickedIds);
  const itemIds = holder.items.map(({ id }) => id).filter(id => picked.has(id));
  const toggle = ids => setPickedIds(toggleItems(itemIds, ids));
  const move = async place => {
    const request = { party: holder.party, itemIds, place };
    await regroupItems(workspace, job.shipment.id, request);
    setPickedIds([]);
    showToast(
      plural(itemIds.length, 'Moved {count} item.', 'Moved {count} items.'),
    );
  };
  const share = () =>
    shareText(writePullList(job, groups, itemIds.length > 0 && picked));

  const renderRow = ({ item: row }) =>
    row.item ? (
      <ListRow
        title={describeItemName({ ...row.item, quantity: row.count })}
        subtitle={translateRoomName(row.item.room)}
        left={
          <TagSticker
            label={row.item.tagLabel}
            colour={job.directory.get('tagRolls', row.item.tagRollId)?.colour}
          />
        }
        selected={picked.has(row.item.id)}
        onPress={() => toggle([row.item.id])}
      />
    ) : (
      <SectionHeading
        title={row.title}
        detail={row.itemIds.length}
        style={styles.heading}
        action={
          <IconButton
            icon="check-all"
            label={t('Choose all of {title}', { title: row.title })}
            onPress={() => toggle(row.itemIds)}
          />
        }
      />
    );

  return (
    <Screen
      title={title}
      scroll={false}
      onBack={navigation.goBack}
      footer={
        <PillFooter
          secondary={{ label: t('Share pull list'), onPress: share }}
          primary={{
            label:
              itemIds.length > 0
                ? t('Move {count}', { count: itemIds.length })
                : t('Move'),
            disabled: itemIds.length === 0,
            onPress: () => setMoving(true),
          }}
        />
      }
    >
      <List
        data={listRows(groups)}
        extraData={pickedIds}
        getItemType={row => (row.item ? 'item' : 'place')}
        renderItem={renderRow}
        header={
          <View style={styles.header}>
            <ChipGroup
              label={t('Held by')}
              options={holders.map(({ key, party }) => ({
                value: key,
                label: party.company || party.name,
              }))}
              value={holder.key}
              onChange={setHolderKey}
            />
            <RangeField
              items={holder.items}
              itemIds={itemIds}
              onChange={setPickedIds}
            />
          </View>
        }
      />
      {isMoving && (
        <PlaceSheet
          title={plural(
            itemIds.length,
            'Move {count} item',
            'Move {count} items',
          )}
          hint={t('The holder stays the same, so nobody signs.')}
          onSave={move}
          onClose={() => setMoving(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: space.sm },
  heading: { paddingTop: space.xs, paddingBottom: 0 },
});

export default withJob(VaultsScreen);
