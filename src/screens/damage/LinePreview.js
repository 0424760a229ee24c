import { AppText, Card, PillButton } from '../../components';
import { readDamageLine } from '../../domain/inventory/damageForm';
import DamageRow from './DamageRow';

// What a typed or dictated line will record, before it is confirmed.
const LinePreview = ({ form, parts, onConfirm }) => {
  const spots = readDamageLine(form);
  return (
    <Card title="This records">
      {spots.map((spot, at) => (
        <DamageRow key={at} damage={spot} parts={parts} />
      ))}
      {spots.length === 0 && <AppText>No damage</AppText>}
      <PillButton variant="outline" label="Confirm" onPress={onConfirm} />
    </Card>
  );
};

export default LinePreview;
