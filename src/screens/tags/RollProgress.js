import { StyleSheet } from 'react-native';
import { AppText, ProgressBar, Row, TagSticker } from '../../components';
import { nextTag, rollName, rollSize, tagsLeft } from '../../domain/tags/rolls';

const RollProgress = ({ job, roll }) => {
  const next = nextTag(job, roll);
  const left = tagsLeft(job, roll);
  const size = rollSize(roll);
  return (
    <>
      <Row>
        <AppText variant="strong" style={styles.name}>
          {rollName(roll)}
        </AppText>
        <AppText>{next ? 'Next' : 'Ended'}</AppText>
        {next && <TagSticker label={next.tagLabel} colour={roll.colour} />}
      </Row>
      <ProgressBar label="Tags used" value={size - left} total={size} />
      <AppText variant="label">{`${left} of ${size} left`}</AppText>
    </>
  );
};

const styles = StyleSheet.create({
  name: { flex: 1 },
});

export default RollProgress;
