import { StyleSheet, View } from 'react-native';
import { LinkButton, Row, SectionHeading } from '../../components';
import { t } from '../../domain/language';
import { useChecked } from '../../store/handOffs';

const RestHeading = ({ title, onOpen }) => {
  const isDone = useChecked(({ summary }) => summary().counts.unchecked === 0);
  return (
    <View>
      <SectionHeading title={title} style={styles.heading} />
      <Row wrap spread gap={0}>
        <LinkButton
          icon="pause"
          label={t('The rest stays')}
          disabled={isDone}
          onPress={() => onOpen({ name: 'stay' })}
        />
        <LinkButton
          icon="check-all"
          label={t('Mark all present')}
          disabled={isDone}
          onPress={() => onOpen({ name: 'rest' })}
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { paddingBottom: 0 },
});

export default RestHeading;
