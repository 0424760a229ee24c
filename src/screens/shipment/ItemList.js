import { useImperativeHandle, useMemo, useRef } from 'react';
import { AppText, LinkButton, List, SectionHeading } from '../../components';
import { translateRoomName } from '../../domain/catalog/translate';
import { t } from '../../domain/language';
import {
  describeUnmeasured,
  groupByRoom,
  describeSize,
} from '../../domain/rooms/listing';
import ItemRow from './ItemRow';

const findRowKind = row => (row.group ? 'room' : 'item');

const listRows = items =>
  groupByRoom(items).flatMap(group => [
    { id: `room/${group.room}`, group },
    ...group.items,
  ]);

// `chosen` is a set of item ids while items are being chosen, or else null.
const ItemList = ({ ref, job, items, chosen, onChoose, onOpen, ...list }) => {
  const scroller = useRef(null);
  const rows = useMemo(() => listRows(items), [items]);

  // A glide past a thousand rows would show only blanks.
  const jumpTo = index =>
    scroller.current.scrollToIndex({ index, animated: false });

  useImperativeHandle(ref, () => ({
    showTop: () =>
      scroller.current.scrollToOffset({ offset: 0, animated: false }),
    showFirstRoom: () => jumpTo(0),
    showRoom: room => jumpTo(rows.findIndex(row => row.group?.room === room)),
  }));

  const renderRoom = ({ room, items: inRoom }) => {
    const unmeasured = describeUnmeasured(inRoom);
    const isWhole = chosen && inRoom.every(item => chosen.has(item.id));
    return (
      <SectionHeading
        title={translateRoomName(room)}
        detail={chosen ? undefined : describeSize(inRoom)}
        action={
          chosen ? (
            <LinkButton
              label={isWhole ? t('None') : t('All')}
              aria-label={t(isWhole ? 'None in {room}' : 'All in {room}', {
                room: translateRoomName(room),
              })}
              onPress={() => onChoose(inRoom, !isWhole)}
            />
          ) : (
            unmeasured && <AppText variant="label">{unmeasured}</AppText>
          )
        }
      />
    );
  };

  const renderItem = item => {
    const toggle = () => onChoose([item], !chosen?.has(item.id));
    return (
      <ItemRow
        job={job}
        item={item}
        selected={chosen?.has(item.id)}
        onPress={chosen ? toggle : () => onOpen(item)}
        onLongPress={toggle}
      />
    );
  };

  return (
    <List
      ref={scroller}
      data={rows}
      extraData={chosen}
      getItemType={findRowKind}
      renderItem={({ item: row }) =>
        row.group ? renderRoom(row.group) : renderItem(row)
      }
      {...list}
    />
  );
};

export default ItemList;
