import { Chip, Row, SectionHeading, Sheet, showToast } from '../../components';
import { translateRoomName } from '../../domain/catalog/translate';
import { plural, t } from '../../domain/language';
import { roomNamed, roomsOfJob } from '../../domain/rooms';
import { moveToRoom } from '../../store/actions/rooms';
import { useWorkspace } from '../../store/workspace';
import NewRoom from './NewRoom';
import SignedNotice from './SignedNotice';

const MoveSheet = ({ job, itemIds, onMoved, onClose }) => {
  const workspace = useWorkspace();
  const rooms = roomsOfJob(job);

  const move = async typed => {
    const room = roomNamed(job, typed);
    await moveToRoom(workspace, job.shipment.id, itemIds, room);
    showToast(
      plural(
        itemIds.length,
        '{count} item now in {room}',
        '{count} items now in {room}',
        { room: translateRoomName(room) },
      ),
    );
    onClose();
    onMoved();
  };

  return (
    <Sheet
      visible
      title={plural(
        itemIds.length,
        'Move {count} item to',
        'Move {count} items to',
      )}
      onClose={onClose}
    >
      <SignedNotice job={job} />
      <Row wrap gap={6}>
        {rooms.map(room => (
          <Chip
            key={room}
            label={translateRoomName(room)}
            onPress={() => move(room)}
          />
        ))}
      </Row>
      <SectionHeading title={t('Or a new room')} />
      <NewRoom rooms={rooms} button={t('Move')} onName={move} />
    </Sheet>
  );
};

export default MoveSheet;
