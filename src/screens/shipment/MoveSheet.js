import { Chip, Row, SectionHeading, Sheet, showToast } from '../../components';
import { counted } from '../../domain/plural';
import { roomNamed, roomsOfJob } from '../../domain/rooms';
import { moveToRoom } from '../../store/actions/rooms';
import { useWorkspace } from '../../store/workspace';
import NewRoom from './NewRoom';
import SignedNotice from './SignedNotice';

const MoveSheet = ({ job, itemIds, onMoved, onClose }) => {
  const workspace = useWorkspace();
  const rooms = roomsOfJob(job);
  const items = counted(itemIds.length, 'item');

  const move = async typed => {
    const room = roomNamed(job, typed);
    await moveToRoom(workspace, job.shipment.id, itemIds, room);
    showToast(`${items} now in ${room}`);
    onClose();
    onMoved();
  };

  return (
    <Sheet visible title={`Move ${items} to`} onClose={onClose}>
      <SignedNotice job={job} />
      <Row wrap gap={6}>
        {rooms.map(room => (
          <Chip key={room} label={room} onPress={() => move(room)} />
        ))}
      </Row>
      <SectionHeading title="Or a new room" />
      <NewRoom rooms={rooms} button="Move" onName={move} />
    </Sheet>
  );
};

export default MoveSheet;
