import { StyleSheet } from 'react-native';
import { LinkButton, SectionHeading } from '../../components';
import { useChecked } from '../../store/handOffs';

const RestHeading = ({ title, onOpen }) => {
  const isDone = useChecked(({ summary }) => summary().counts.unchecked === 0);
  return (
    <SectionHeading
      title={title}
      style={styles.heading}
      action={
        <LinkButton
          icon="check-all"
          label="Mark all present"
          disabled={isDone}
          onPress={() => onOpen({ name: 'rest' })}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  heading: { paddingTop: 0, paddingBottom: 0 },
});

export default RestHeading;
