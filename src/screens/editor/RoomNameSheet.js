import { Sheet } from '../../components';
import { roomsOfJob, unusedRoomName } from '../../domain/rooms';
import { saveRoom, saveRoomName } from '../../store/actions/rooms';
import { useWorkspace } from '../../store/workspace';
import EntryField from '../tags/EntryField';

const RoomNameSheet = ({ job, room, onChoose, onClose }) => {
  const workspace = useWorkspace();
  const shipmentId = job.shipment.id;

  const add = async typed => {
    onChoose(await saveRoom(workspace, shipmentId, typed));
    onClose();
  };
  const rename = async typed => {
    await saveRoomName(workspace, shipmentId, room, typed);
    await add(typed);
  };

  return (
    <Sheet visible title="Rooms" onClose={onClose}>
      <EntryField
        label="New room"
        initial={unusedRoomName([...roomsOfJob(job), room], 'Bedroom')}
        selectTextOnFocus
        button="Add"
        onEnter={add}
      />
      {room !== '' && (
        <EntryField
          label={`Rename ${room}`}
          initial={room}
          hint="Its items move with it."
          button="Rename"
          onEnter={rename}
        />
      )}
    </Sheet>
  );
};

export default RoomNameSheet;
