import { Card, ListRow } from '../../components';
import { groupBy } from '../../domain/collections';
import { describeItemCustody } from '../../domain/custody';
import { countUnits } from '../../domain/custody/lots';
import { describeLot } from '../../domain/custody/whereabouts';
import { t } from '../../domain/language';
import { colors } from '../../theme';

const ICONS = {
  origin: 'home-export-outline',
  held: 'truck-outline',
  delivered: 'home-import-outline',
  kept: 'home-outline',
  missing: 'close',
};

const WhereItIs = ({ job, item }) => (
  <Card title={t('Where it is')}>
    {Array.from(
      groupBy(describeItemCustody(job, item).lots, describeLot),
      ([words, lots]) => (
        <ListRow
          key={words}
          plain
          icon={
            lots[0].place || lots[0].isStored
              ? 'warehouse'
              : ICONS[lots[0].state]
          }
          color={lots[0].state === 'missing' ? colors.danger : undefined}
          title={words}
          subtitle={
            item.quantity > 1 &&
            t('{count} of {total}', {
              count: countUnits(lots),
              total: item.quantity,
            })
          }
        />
      ),
    )}
  </Card>
);

export default WhereItIs;
