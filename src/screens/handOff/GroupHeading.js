import { StyleSheet } from 'react-native';
import { IconButton, SectionHeading } from '../../components';
import { t } from '../../domain/language';
import { useChecked } from '../../store/handOffs';

// Heads a room, or a vault of the pull list.
const GroupHeading = ({ title, where, total, onOpen }) => {
  const left = useChecked(checkOff => checkOff.outstandingIn(where));
  return (
    <SectionHeading
      title={title}
      detail={t('{count} of {total}', { count: total - left, total })}
      style={styles.heading}
      action={
        <IconButton
          icon="check-all"
          label={t('Mark the rest of {title} present', { title })}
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
