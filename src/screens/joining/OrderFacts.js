import { AppText, Card, LabelValue, Row, StatusChip } from '../../components';
import { t } from '../../domain/language';
import { formatDate } from '../../utils/dates';

const OrderFacts = ({ caption, order }) => (
  <Card>
    <Row>
      <LabelValue label={caption} value={order.number} />
      <StatusChip status={order.status} />
    </Row>
    <AppText variant="title">{order.customerName}</AppText>
    <Row top>
      <LabelValue label={t('From')} value={order.originAddress} />
      <LabelValue label={t('To')} value={order.destAddress} />
    </Row>
    <Row top>
      <LabelValue label={t('Move date')} value={formatDate(order.moveDate)} />
      <LabelValue label={t('Items')} value={String(order.itemCount)} />
    </Row>
  </Card>
);

export default OrderFacts;
