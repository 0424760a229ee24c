import { StyleSheet } from 'react-native';
import { Notice } from '../../components';
import { handOffName, listCarryOvers } from '../../domain/custody';
import {
  describeCarryOver,
  describeParties,
} from '../../domain/custody/checkOff/wording';
import { t } from '../../domain/language';
import { carryOver } from '../../store/actions/handOffs';
import { useJob } from '../../store/job';
import { useWorkspace } from '../../store/workspace';
import { space } from '../../theme';

const CarryOverOffers = ({ handOff }) => {
  const workspace = useWorkspace();
  const job = useJob(handOff.shipmentId);
  return listCarryOvers(job, handOff).map(offer => {
    const { source, isOpen } = offer;
    const marks = describeCarryOver(offer);
    return (
      <Notice
        key={source.id}
        tone="warning"
        icon="content-duplicate"
        style={styles.notice}
        title={`${handOffName(source)}: ${describeParties(job, source)}`}
        message={
          isOpen
            ? t(
                'That hand-off is open too, with {marks}. If it is the same job, carry its marks over, which closes it.',
                { marks },
              )
            : t('That hand-off ended unsigned, with {marks}.', { marks })
        }
        action={{
          label: t('Carry the marks over'),
          onPress: () => carryOver(workspace, handOff, { sourceId: source.id }),
        }}
      />
    );
  });
};

const styles = StyleSheet.create({
  notice: { marginTop: space.sm },
});

export default CarryOverOffers;
