import { StyleSheet } from 'react-native';
import { AppText, Card, ListRow } from '../../components';
import { t } from '../../domain/language';
import { isClosed } from '../../domain/orders/statuses';
import { isBeingTagged } from '../../domain/tags/picker';
import { currentRoll, rollName, rollsOnJob } from '../../domain/tags/rolls';
import { useDirectory, useUser } from '../../store/workspace';
import { space } from '../../theme';
import RollProgress from '../tags/RollProgress';

const RollCard = ({ job, onPress }) => {
  const user = useUser();
  const directory = useDirectory();
  const roll = currentRoll(job, user);
  if (isClosed(job.shipment) || (!roll && !isBeingTagged(job.shipment))) {
    return null;
  }
  const others = rollsOnJob(job)
    .filter(other => other !== roll)
    .map(other => {
      const holder = directory.get('crew', other.holderUserId);
      return holder ? `${rollName(other)} (${holder.name})` : rollName(other);
    });
  const alsoHere =
    others.length > 0
      ? t('Also on this job: {rolls}', { rolls: others.join(', ') })
      : null;

  return roll ? (
    <Card onPress={onPress}>
      <RollProgress
        job={job}
        roll={roll}
        isBrief={job.shipment.itemCount > 0}
      />
      {alsoHere && <AppText variant="label">{alsoHere}</AppText>}
    </Card>
  ) : (
    <Card>
      <ListRow
        plain
        chevron
        icon="tag-plus-outline"
        label={t('Choose a tag roll')}
        title={t('Choose a tag roll')}
        onPress={onPress}
        style={styles.choose}
      />
      {alsoHere && <AppText variant="label">{alsoHere}</AppText>}
    </Card>
  );
};

const styles = StyleSheet.create({ choose: { marginVertical: -space.md } });

export default RollCard;
