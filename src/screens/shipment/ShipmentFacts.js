import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  IconButton,
  LabelValue,
  Row,
  StatusChip,
} from '../../components';
import { describeWhereabouts } from '../../domain/custody';
import { nameCustodians } from '../../domain/custody/whereabouts';
import { describeLinkedLoad } from '../../domain/accounts/loads';
import { english, plural, t } from '../../domain/language';
import { describeProGear } from '../../domain/inventory/wording';
import { translateOrderNotes } from '../../domain/orders/practice';
import { describeUnmeasured, describeSize } from '../../domain/rooms/listing';
import { space } from '../../theme';
import { formatDate } from '../../utils/dates';
import CustodyLabels from '../handOff/CustodyLabels';
import OtherOrderNotes from '../notices/OtherOrderNotes';

const describeTotal = ({ shipment, contents, downloaded }) => {
  if (!downloaded) {
    return plural(shipment.itemCount, '{count} item', '{count} items');
  }
  return describeSize(contents.all('items'));
};

// With items to show, the card keeps to these until it is opened.
const ALWAYS_SHOWN = ['Custody', 'Total', 'Pro gear', 'Load'];

const ShipmentFacts = ({ job }) => {
  const [isOpened, setOpened] = useState(false);
  const canFold = job.shipment.itemCount > 0;
  const isFolded = canFold && !isOpened;
  const items = job.contents.all('items');
  const unmeasured = describeUnmeasured(items);
  const { shipment, directory } = job;
  const crew = shipment.assignedUserIds
    .map(id => directory.get('crew', id))
    .filter(
      member => member && (!member.removed || shipment.status === 'closed'),
    )
    .map(({ name, removed }) =>
      removed ? t('{name} (removed)', { name }) : name,
    );
  const whereabouts = job.downloaded && describeWhereabouts(job);
  const facts = [
    [english('From'), shipment.originAddress],
    [english('To'), shipment.destAddress],
    [
      english('Custody'),
      whereabouts
        ? nameCustodians(job)
        : (shipment.custodianName ?? t('Customer')),
    ],
    [english('Total'), describeTotal(job)],
    [english('Pro gear'), describeProGear(items)],
    [english('Phone'), shipment.phone],
    [english('E-mail'), shipment.customerEmail],
    [english('Reference'), shipment.reference],
    [
      english('Load'),
      describeLinkedLoad(shipment, directory.get('loadLinks', shipment.id)),
    ],
    [english('Crew'), crew.join(', ')],
  ].filter(
    ([label, value]) => value && (!isFolded || ALWAYS_SHOWN.includes(label)),
  );

  return (
    <Card>
      <Row top gap={space.xs}>
        <Row wrap gap={space.xs} style={styles.heading}>
          {' '}
          <View style={styles.customer}>
            <AppText variant={isFolded ? 'strong' : 'title'}>
              {shipment.customerName}
            </AppText>
            <AppText variant="label">
              {t('Moving {date}', { date: formatDate(shipment.moveDate) })}
            </AppText>
          </View>
          <StatusChip status={shipment.status} />
        </Row>
        {canFold && (
          <IconButton
            icon={isFolded ? 'chevron-down' : 'chevron-up'}
            label={t('Order details')}
            aria-expanded={!isFolded}
            onPress={() => setOpened(!isOpened)}
          />
        )}
      </Row>
      <CustodyLabels shipment={shipment} />
      {whereabouts ? (
        <LabelValue grow={0} label={t('Where it is')} value={whereabouts} />
      ) : null}
      <View style={styles.grid}>
        {facts.map(([label, value]) => (
          <LabelValue
            key={label}
            label={t(label)}
            value={value}
            grow={0}
            style={styles.fact}
          />
        ))}
      </View>
      {unmeasured && <AppText variant="label">{unmeasured}</AppText>}
      {shipment.notes ? (
        <View>
          <AppText variant="label">{t('Notes')}</AppText>
          <AppText numberOfLines={isFolded ? 1 : undefined}>
            {translateOrderNotes(shipment.notes)}
          </AppText>
        </View>
      ) : null}
      <OtherOrderNotes job={job} />
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { flex: 1 },
  customer: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  fact: { width: '50%', paddingRight: space.sm },
});

export default ShipmentFacts;
