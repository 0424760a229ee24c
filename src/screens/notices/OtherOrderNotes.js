import { listOtherNotes } from '../../domain/notices/otherNotes';
import { canEditOrder } from '../../domain/orders/statuses';
import { changeOrderNotes } from '../../store/actions/notices';
import { useWorkspace } from '../../store/workspace';
import OtherNote from './OtherNote';

const OtherOrderNotes = ({ job }) => {
  const workspace = useWorkspace();
  const { shipment } = job;
  const join = notes => changeOrderNotes(workspace, shipment, notes);
  return listOtherNotes(job, 'shipments', shipment).map(other => (
    <OtherNote
      key={other.key}
      shipmentId={shipment.id}
      note={shipment.notes}
      other={other}
      onJoin={canEditOrder(shipment) && join}
    />
  ));
};

export default OtherOrderNotes;
