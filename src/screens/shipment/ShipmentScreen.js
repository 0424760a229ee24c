import {
  useFocusEffect,
  useIsFocused,
  usePreventRemove,
} from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { PillFooter, Screen } from '../../components';
import { hasSignedInventory } from '../../domain/documents';
import { itemMatcher } from '../../domain/inventory/itemMatcher';
import { plural, t } from '../../domain/language';
import { isClosed } from '../../domain/orders/statuses';
import { itemFilters } from '../../domain/rooms/listing';
import { useRememberedShipmentId } from '../../store/currentShipment';
import { useDownload } from '../../store/job';
import withJob from '../withJob';
import ItemFinder from './ItemFinder';
import ItemList from './ItemList';
import MoveSheet from './MoveSheet';
import NoItems from './NoItems';
import ShipmentMenu from './ShipmentMenu';
import ShipmentOverview from './ShipmentOverview';
import { shipmentTitle } from './shipmentTitle';

const EVERYTHING = { query: '', filter: 'all' };

const listMatchingItems = (job, { query, filter }) => {
  const matches = itemMatcher(query);
  return job.contents
    .all('items')
    .filter(item => itemFilters[filter](job, item) && matches(item));
};

const ShipmentScreen = ({ navigation, job }) => {
  const { shipment } = job;
  const shipmentId = shipment.id;
  const download = useDownload(shipmentId);
  const [, setCurrentId] = useRememberedShipmentId();
  const isFocused = useIsFocused();
  const list = useRef(null);
  // Each of these two is null until the user enters its mode.
  const [search, setSearch] = useState(null);
  const [chosen, setChosen] = useState(null);
  const [over, setOver] = useState(null);
  const items = useMemo(
    () => listMatchingItems(job, search ?? EVERYTHING),
    [job, search],
  );

  useFocusEffect(
    useCallback(() => setCurrentId(shipmentId), [setCurrentId, shipmentId]),
  );

  const isInMode = Boolean(search || chosen);
  const leaveMode = () => (chosen ? setChosen(null) : setSearch(null));
  usePreventRemove(isFocused && isInMode, leaveMode);

  const find = wanted => {
    setSearch(wanted);
    list.current.showTop();
  };

  const choose = (some, isChosen) => {
    const ids = new Set(chosen);
    some.forEach(({ id }) => (isChosen ? ids.add(id) : ids.delete(id)));
    setChosen(ids);
  };

  const openEditor = item =>
    navigation.navigate('ItemEditor', { shipmentId, itemId: item?.id });

  const pills = chosen
    ? {
        secondary: { label: t('Cancel'), onPress: leaveMode },
        primary: {
          label: t('Move to…'),
          disabled: chosen.size === 0,
          onPress: () => setOver('move'),
        },
      }
    : {
        secondary: !hasSignedInventory(job) && {
          label: t('Review & sign'),
          disabled: !job.downloaded || shipment.itemCount === 0,
          onPress: () =>
            navigation.navigate('Signing', {
              shipmentId,
              purpose: 'inventory',
            }),
        },
        primary: { label: t('Add item'), onPress: () => openEditor() },
      };

  return (
    <Screen
      title={
        chosen
          ? plural(chosen.size, '{count} item chosen', '{count} items chosen')
          : shipmentTitle(shipment)
      }
      scroll={false}
      onBack={isInMode ? leaveMode : navigation.goBack}
      actions={[
        !search &&
          shipment.itemCount > 0 && {
            icon: 'magnify',
            label: t('Find or filter items'),
            onPress: () => find(EVERYTHING),
          },
        !isInMode && {
          icon: 'dots-vertical',
          label: t('More actions'),
          onPress: () => setOver('menu'),
        },
      ]}
      footer={
        !isClosed(shipment) && (chosen || !search) && <PillFooter {...pills} />
      }
    >
      {search && <ItemFinder job={job} value={search} onChange={find} />}
      <ItemList
        ref={list}
        job={job}
        items={items}
        chosen={chosen}
        onChoose={choose}
        onOpen={openEditor}
        header={
          search ? null : <ShipmentOverview job={job} download={download} />
        }
        empty={<NoItems job={job} finding={search !== null} />}
      />
      <ShipmentMenu
        job={job}
        visible={over === 'menu'}
        onClose={() => setOver(null)}
        onChooseItems={() => {
          setChosen(new Set());
          list.current.showFirstRoom();
        }}
        onShowRoom={room => list.current.showRoom(room)}
      />
      {over === 'move' && chosen && (
        <MoveSheet
          job={job}
          itemIds={Array.from(chosen)}
          onMoved={leaveMode}
          onClose={() => setOver(null)}
        />
      )}
    </Screen>
  );
};

export default withJob(ShipmentScreen);
