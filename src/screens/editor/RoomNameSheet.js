import { SectionHeading, Sheet } from '../../components';
import { roomsOfJob } from '../../domain/rooms';
import { saveRoom, saveRoomName } from '../../store/actions/rooms';
import { useWorkspace } from '../../store/workspace';
import NewRoom from '../shipment/NewRoom';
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
      {room !== '' && (
        <EntryField
          label={`Rename ${room}`}
          initial={room}
          hint="Its items move with it."
          button="Rename"
          onEnter={rename}
        />
      )}
      <SectionHeading title="Add a room" />
      <NewRoom rooms={[...roomsOfJob(job), room]} button="Add" onName={add} />
    </Sheet>
  );
};

export default RoomNameSheet;
