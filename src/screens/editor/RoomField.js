import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Dropdown, IconButton, Row } from '../../components';
import { translateRoomName } from '../../domain/catalog/translate';
import { roomChoices } from '../../domain/inventory/suggestions';
import { t } from '../../domain/language';
import { space } from '../../theme';
import RoomsSheet from '../shipment/RoomsSheet';

const RoomField = ({ job, form, change, error }) => {
  const [naming, setNaming] = useState(false);
  const options = useMemo(
    () =>
      roomChoices(job, form.room).map(room => ({
        value: room,
        label: translateRoomName(room),
      })),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- reading every item after each save would slow a large job
    [form.room, job.shipment.rooms],
  );
  const choose = room => change({ room, roomIsGuess: false });

  return (
    <Row gap={space.xs} style={styles.row}>
      <Dropdown
        label={t('Room')}
        options={options}
        value={form.room}
        error={error?.field === 'room' ? error.message : undefined}
        onChange={choose}
        style={styles.room}
      />
      <IconButton
        icon="home-edit-outline"
        label={t('Add or rename a room')}
        onPress={() => setNaming(true)}
      />
      {naming && (
        <RoomsSheet
          job={job}
          current={form.room}
          onChoose={choose}
          onClose={() => setNaming(false)}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  room: { flex: 1 },
});

export default RoomField;
