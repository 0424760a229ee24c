import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  ListRow,
  Row,
  SectionHeading,
  Sheet,
} from '../../components';
import { translateRoomName } from '../../domain/catalog/translate';
import { t } from '../../domain/language';
import { roomsOfJob } from '../../domain/rooms';
import { describeSize } from '../../domain/rooms/listing';
import { deleteRoom, saveRoom, saveRoomName } from '../../store/actions/rooms';
import { useWorkspace } from '../../store/workspace';
import { space } from '../../theme';
import EntryField from '../tags/EntryField';
import NewRoom from './NewRoom';
import SignedNotice from './SignedNotice';

// With `onChoose` it picks the editor's `current` room, which may have no item
// yet. With `onShowRoom` it jumps to a room's items.
const RoomsSheet = ({ job, current, onChoose, onShowRoom, onClose }) => {
  const workspace = useWorkspace();
  const [renaming, setRenaming] = useState(null);
  const shipmentId = job.shipment.id;
  const rooms = Array.from(new Set([...roomsOfJob(job), current])).filter(
    Boolean,
  );

  const rename = async typed => {
    // A standard room that is left as it was shown keeps its stored name.
    const name = typed === translateRoomName(renaming) ? renaming : typed;
    await saveRoomName(workspace, shipmentId, renaming, name);
    if (renaming === current) {
      onChoose(await saveRoom(workspace, shipmentId, name));
    }
    setRenaming(null);
  };

  const pick = room => {
    onClose();
    (onChoose ?? onShowRoom)(room);
  };

  const add = async name => {
    const room = await saveRoom(workspace, shipmentId, name);
    return onChoose && pick(room);
  };

  const renderRoom = room => {
    const items = job.contents.where('items', 'room', room);
    return (
      <ListRow
        key={room}
        plain
        title={translateRoomName(room)}
        subtitle={describeSize(items)}
        selected={room === current || undefined}
        onPress={onChoose || items.length > 0 ? () => pick(room) : undefined}
        action={
          <Row gap={0}>
            {items.length === 0 && room !== current && (
              <IconButton
                icon="delete-outline"
                label={t('Remove {room}', { room: translateRoomName(room) })}
                onPress={() => deleteRoom(workspace, shipmentId, room)}
              />
            )}
            <IconButton
              icon="pencil-outline"
              label={t('Rename {room}', { room: translateRoomName(room) })}
              onPress={() => setRenaming(room)}
            />
          </Row>
        }
      />
    );
  };

  const renderRenaming = room => (
    <View key={room} style={styles.renaming}>
      <EntryField
        autoFocus
        label={t('New name for {room}', { room: translateRoomName(room) })}
        initial={translateRoomName(room)}
        button={t('Rename')}
        onEnter={rename}
      />
      <SignedNotice job={job} />
    </View>
  );

  return (
    <Sheet visible title={t('Rooms')} onClose={onClose}>
      <View>
        {rooms.map(room =>
          room === renaming ? renderRenaming(room) : renderRoom(room),
        )}
      </View>
      <SectionHeading title={t('Add a room')} />
      <NewRoom rooms={rooms} button={t('Add')} onName={add} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  renaming: { gap: space.sm, paddingVertical: space.xs },
});

export default RoomsSheet;
