import { StyleSheet, View } from 'react-native';
import { AppText, ProgressBar, Row, TagSticker } from '../../components';
import { t } from '../../domain/language';
import { nextTag, rollName, rollSize, tagsLeft } from '../../domain/tags/rolls';

const RollProgress = ({ job, roll, isBrief }) => {
  const next = nextTag(job, roll);
  const left = tagsLeft(job, roll);
  const size = rollSize(roll);
  const count = (
    <AppText variant="label">
      {t('{left} of {size} left', { left, size })}
    </AppText>
  );
  return (
    <>
      <Row>
        <View style={styles.name}>
          <AppText variant="strong">{rollName(roll)}</AppText>
          {isBrief && count}
        </View>
        <AppText>{next ? t('Next') : t('Ended')}</AppText>
        {next && <TagSticker label={next.tagLabel} colour={roll.colour} />}
      </Row>
      {!isBrief && (
        <>
          <ProgressBar
            label={t('Tags used')}
            value={size - left}
            total={size}
          />
          {count}
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  name: { flex: 1 },
});

export default RollProgress;
