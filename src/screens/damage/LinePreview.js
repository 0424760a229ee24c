import { useMemo } from 'react';
import { AppText, Card, PillButton } from '../../components';
import { parseDamage } from '../../domain/damage';
import DamageRow from './DamageRow';

// What a typed or dictated line will record, before it is confirmed.
const LinePreview = ({ line, onConfirm }) => {
  const spots = useMemo(() => parseDamage(line), [line]);
  return (
    <Card title="This records">
      {spots.map((spot, at) => (
        <DamageRow key={at} damage={spot} />
      ))}
      {spots.length === 0 && <AppText>No damage</AppText>}
      <PillButton variant="outline" label="Confirm" onPress={onConfirm} />
    </Card>
  );
};

export default LinePreview;
