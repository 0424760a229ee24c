import { Card } from '../../components';
import { earlierDamage } from '../../domain/custody/checkOff/wording';
import { t } from '../../domain/language';
import { useChecked, useCheckOff, useCheckOffJob } from '../../store/handOffs';
import DamageNote from '../history/DamageNote';

const EarlierDamage = ({ itemId }) => {
  const { handOff } = useCheckOff();
  const job = useCheckOffJob();
  const line = useChecked(checkOff => checkOff.line(itemId));
  const steps = line ? earlierDamage(job, line, handOff) : [];
  return (
    <Card
      title={
        steps.length > 0 ? t('Already noted') : t('No damage was noted before')
      }
    >
      {steps.flatMap(({ label, damages }) =>
        damages.map(damage => (
          <DamageNote
            key={damage.id}
            job={job}
            damage={damage}
            caption={label}
          />
        )),
      )}
    </Card>
  );
};

export default EarlierDamage;
