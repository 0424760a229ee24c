import {
  AppText,
  Card,
  EmptyState,
  ListRow,
  PillButton,
  Screen,
  StatusChip,
  TagSticker,
} from '../../components';
import { translateItemName } from '../../domain/catalog/translate';
import { groupBy } from '../../domain/collections';
import { handOffName, listLateFindings } from '../../domain/custody';
import {
  describeLateFinding,
  describeParties,
} from '../../domain/custody/checkOff/wording';
import { translateCrewName } from '../../domain/custody/parties';
import { t } from '../../domain/language';
import { formatDateTime } from '../../utils/dates';
import withJob from '../withJob';

const LateFindingsScreen = ({ job, navigation }) => {
  const shipmentId = job.shipment.id;
  const byHandOff = groupBy(listLateFindings(job), one => one.link.handOff);

  const renderFinding = finding => {
    const { id, item, by, createdAt, isSigned } = finding;
    return (
      <ListRow
        key={id}
        plain
        icon={item ? undefined : 'tag-off-outline'}
        left={
          item && (
            <TagSticker
              label={item.tagLabel}
              colour={job.directory.get('tagRolls', item.tagRollId)?.colour}
            />
          )
        }
        title={describeLateFinding(finding)}
        subtitle={[
          translateItemName(item?.name),
          translateCrewName(by),
          formatDateTime(createdAt),
        ]
          .filter(Boolean)
          .join(' · ')}
        right={isSigned && <StatusChip status="signed" />}
        onPress={
          item &&
          (() =>
            navigation.navigate('ItemHistory', { shipmentId, itemId: item.id }))
        }
      />
    );
  };

  return (
    <Screen title={t('Not on the receipt')} onBack={navigation.goBack}>
      {byHandOff.size === 0 ? (
        <EmptyState
          icon="check-all"
          title={t('Every finding is on a receipt')}
        />
      ) : (
        <AppText>
          {t(
            'The phone that signed did not have these. A receipt cannot change, so its two parties sign them as an exception report. They are in the claim file either way.',
          )}
        </AppText>
      )}
      {Array.from(byHandOff, ([handOff, findings]) => (
        <Card
          key={handOff.id}
          title={`${handOffName(handOff)}: ${describeParties(job, handOff)}`}
        >
          {findings.map(renderFinding)}
          {findings.some(finding => !finding.isSigned) && (
            <PillButton
              label={t('Sign an exception report')}
              onPress={() =>
                navigation.navigate('Signing', {
                  shipmentId,
                  handOffId: handOff.id,
                  purpose: 'lateFindings',
                })
              }
            />
          )}
        </Card>
      ))}
    </Screen>
  );
};

export default withJob(LateFindingsScreen);
