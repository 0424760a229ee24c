import { Chip, Row } from '../../components';
import { rooms as standardRooms } from '../../domain/catalog/rooms';
import { translateRoomName } from '../../domain/catalog/translate';
import { t } from '../../domain/language';
import { unusedRoomName } from '../../domain/rooms';
import EntryField from '../tags/EntryField';

// A house has several of these, so they are offered again as "Bedroom 2".
const REPEATED = ['Bedroom', 'Bathroom', 'Closet'];

const NewRoom = ({ rooms, button, onName }) => (
  <>
    <EntryField label={t('Room name')} button={button} onEnter={onName} />
    <Row wrap gap={6}>
      {standardRooms
        .filter(
          kind =>
            REPEATED.includes(kind) || unusedRoomName(rooms, kind) === kind,
        )
        .map(kind => {
          const name = unusedRoomName(rooms, kind);
          return (
            <Chip
              key={kind}
              label={translateRoomName(name)}
              onPress={() => onName(name)}
            />
          );
        })}
    </Row>
  </>
);

export default NewRoom;
