import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Icon,
  LabelValue,
  Row,
  StatusChip,
} from '../../components';
import { describeUnsignedItems } from '../../domain/documents/listing';
import { english, t } from '../../domain/language';
import { readCities } from '../../domain/orders/addresses';
import { lastName } from '../../domain/orders/names';
import { highlight } from '../../domain/search';
import { colors, space } from '../../theme';
import { formatShortDate } from '../../utils/dates';
import CustodyLabels from '../handOff/CustodyLabels';
import Highlighted from './Highlighted';

// Fields that search covers and the card does not otherwise show whole.
const FIELD_LABELS = {
  customerName: english('Customer'),
  originAddress: english('From'),
  destAddress: english('To'),
  reference: english('Reference'),
  phone: english('Phone'),
  rollLots: english('Roll lot'),
  formerNumbers: english('Former number'),
  loadNumber: english('Load'),
};

const chooseSyncLook = ({ unsent, onPhone }) => {
  if (unsent) {
    return ['cloud-upload-outline', colors.warning, t('Waiting to sync')];
  }
  return onPhone
    ? ['cloud-check-outline', colors.success, t('Synced and ready offline')]
    : ['cloud-download-outline', colors.muted, t('Not on this phone')];
};

const ShipmentCard = ({ shipment, query, field, near, onOpen, ...sync }) => {
  const name = lastName(shipment.customerName);
  const { origin, dest } = readCities(shipment);
  const [icon, color, syncLabel] = chooseSyncLook(sync);
  const matchedText = [shipment[field]].flat().join(', ');
  const shown = {
    customerName: name,
    originAddress: origin,
    destAddress: dest,
  }[field];
  const isMatchShown =
    Boolean(shown) && highlight(shown, query).some(one => one.matched);

  return (
    <Card
      training={shipment.source === 'training'}
      onPress={() => onOpen(shipment)}
    >
      <View>
        <Row spread>
          <Highlighted
            variant="title"
            text={name}
            query={query}
            numberOfLines={2}
            style={styles.shrink}
          />
          <StatusChip status={shipment.status} />
        </Row>
        <Row gap={space.xs} wrap>
          <Highlighted text={origin || shipment.originAddress} query={query} />
          <Icon
            name="arrow-right"
            size={16}
            color={colors.muted}
            label={t('to')}
          />
          <Highlighted text={dest || shipment.destAddress} query={query} />
        </Row>
      </View>
      <Row wrap>
        <View style={styles.number}>
          <AppText variant="label">{t('Number')}</AppText>
          <Highlighted variant="strong" text={shipment.number} query={query} />
        </View>
        <LabelValue
          grow={0}
          style={styles.fact}
          label={t('Move date')}
          value={formatShortDate(shipment.moveDate)}
        />
        <LabelValue
          grow={0}
          style={styles.fact}
          label={t('Items')}
          value={shipment.itemCount}
        />
        <Icon name={icon} color={color} label={syncLabel} />
      </Row>
      {shipment.unsignedItems && (
        <Row gap={space.xs}>
          <Icon name="file-compare" size={18} color={colors.warning} />
          <AppText variant="labelStrong" color={colors.warning}>
            {describeUnsignedItems(shipment.unsignedItems)}
          </AppText>
        </Row>
      )}
      <CustodyLabels shipment={shipment} />
      {FIELD_LABELS[field] && !isMatchShown && (
        <AppText variant="label" numberOfLines={2}>
          {t(FIELD_LABELS[field])}:{' '}
          <Highlighted variant="labelStrong" text={matchedText} query={query} />
        </AppText>
      )}
      {(near || !sync.onPhone) && (
        <Row wrap>
          {near && <StatusChip tone="warning" label={t('Near match')} />}
          {!sync.onPhone && (
            <AppText variant="label">
              {t('Open it online to use it offline')}
            </AppText>
          )}
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  // The same widths on every card, until large text needs more.
  number: { flexGrow: 2, flexShrink: 1, minWidth: 116 },
  fact: { flexGrow: 1 },
});

export default ShipmentCard;
