import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  ListRow,
  Row,
  SectionHeading,
  Sheet,
} from '../../components';
import { roomsOfJob } from '../../domain/rooms';
import { sizeOf } from '../../domain/rooms/listing';
import { deleteRoom, saveRoom, saveRoomName } from '../../store/actions/rooms';
import { useWorkspace } from '../../store/workspace';
import { space } from '../../theme';
import EntryField from '../tags/EntryField';
import NewRoom from './NewRoom';
import SignedNotice from './SignedNotice';

const RoomsSheet = ({ job, onShowRoom, onClose }) => {
  const workspace = useWorkspace();
  const [renaming, setRenaming] = useState(null);
  const shipmentId = job.shipment.id;
  const rooms = roomsOfJob(job);

  const rename = async name => {
    await saveRoomName(workspace, shipmentId, renaming, name);
    setRenaming(null);
  };

  const show = room => {
    onClose();
    onShowRoom(room);
  };

  const renderRoom = room => {
    const items = job.contents.where('items', 'room', room);
    return (
      <ListRow
        key={room}
        plain
        title={room}
        subtitle={sizeOf(items)}
        onPress={items.length > 0 ? () => show(room) : undefined}
        action={
          <Row gap={0}>
            {items.length === 0 && (
              <IconButton
                icon="delete-outline"
                label={`Remove ${room}`}
                onPress={() => deleteRoom(workspace, shipmentId, room)}
              />
            )}
            <IconButton
              icon="pencil-outline"
              label={`Rename ${room}`}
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
        label={`New name for ${room}`}
        initial={room}
        button="Rename"
        onEnter={rename}
      />
      <SignedNotice job={job} />
    </View>
  );

  return (
    <Sheet visible title="Rooms" onClose={onClose}>
      <View>
        {rooms.map(room =>
          room === renaming ? renderRenaming(room) : renderRoom(room),
        )}
      </View>
      <SectionHeading title="Add a room" />
      <NewRoom
        rooms={rooms}
        button="Add"
        onName={name => saveRoom(workspace, shipmentId, name)}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  renaming: { gap: space.sm, paddingVertical: space.xs },
});

export default RoomsSheet;
