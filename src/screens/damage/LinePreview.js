import { AppText, Card, PillButton } from '../../components';
import { readDamageLine } from '../../domain/inventory/damageForm';
import { t } from '../../domain/language';
import DamageRow from './DamageRow';

// What a typed or dictated line will record, before it is confirmed.
const LinePreview = ({ form, parts, onConfirm }) => {
  const spots = readDamageLine(form);
  return (
    <Card title={t('This records')}>
      {spots.map((spot, at) => (
        <DamageRow key={at} damage={spot} parts={parts} />
      ))}
      {spots.length === 0 && <AppText>{t('No damage')}</AppText>}
      <PillButton variant="outline" label={t('Confirm')} onPress={onConfirm} />
    </Card>
  );
};

export default LinePreview;
