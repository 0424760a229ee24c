import { AppText, Card, LabelValue, Row, StatusChip } from '../../components';
import { formatDate } from '../../utils/dates';

const OrderFacts = ({ caption, order }) => (
  <Card>
    <Row>
      <LabelValue label={caption} value={order.number} />
      <StatusChip status={order.status} />
    </Row>
    <AppText variant="title">{order.customerName}</AppText>
    <Row top>
      <LabelValue label="From" value={order.originAddress} />
      <LabelValue label="To" value={order.destAddress} />
    </Row>
    <Row top>
      <LabelValue label="Move date" value={formatDate(order.moveDate)} />
      <LabelValue label="Items" value={String(order.itemCount)} />
    </Row>
  </Card>
);

export default OrderFacts;
