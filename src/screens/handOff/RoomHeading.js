import { StyleSheet } from 'react-native';
import { IconButton, SectionHeading } from '../../components';
import { useChecked } from '../../store/handOffs';

const RoomHeading = ({ room, total, onOpen }) => {
  const left = useChecked(checkOff => checkOff.outstandingIn(room));
  return (
    <SectionHeading
      title={room}
      detail={`${total - left} of ${total}`}
      style={styles.heading}
      action={
        <IconButton
          icon="check-all"
          label={`Mark the rest of ${room} present`}
          disabled={left === 0}
          onPress={() => onOpen({ name: 'rest', room })}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  heading: { paddingTop: 0, paddingBottom: 0 },
});

export default RoomHeading;
