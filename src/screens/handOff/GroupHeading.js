import { StyleSheet } from 'react-native';
import { IconButton, SectionHeading } from '../../components';
import { useChecked } from '../../store/handOffs';

// Heads a room, or a vault of the pull list.
const GroupHeading = ({ title, where, total, onOpen }) => {
  const left = useChecked(checkOff => checkOff.outstandingIn(where));
  return (
    <SectionHeading
      title={title}
      detail={`${total - left} of ${total}`}
      style={styles.heading}
      action={
        <IconButton
          icon="check-all"
          label={`Mark the rest of ${title} present`}
          disabled={left === 0}
          onPress={() => onOpen({ name: 'rest', group: { title, where } })}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  heading: { paddingTop: 0, paddingBottom: 0 },
});

export default GroupHeading;
