import { AppText, Card, LinkButton } from '../../components';
import { t } from '../../domain/language';
import { canManageRolls } from '../../domain/roles';
import { heldRolls } from '../../domain/tags/manage';
import { useDirectory, useUser } from '../../store/workspace';
import RollRow from './RollRow';

const SHOWN = 3;

const RollsCard = ({ onOpen }) => {
  const directory = useDirectory();
  const user = useUser();
  const rolls = heldRolls(directory, user);
  const manages = canManageRolls(user);

  return (
    <Card title={t('Your tag rolls')}>
      {rolls.length === 0 && (
        <AppText>
          {t('You hold no roll. Start or take one on a shipment.')}
        </AppText>
      )}
      {rolls.slice(0, SHOWN).map(roll => (
        <RollRow
          key={roll.id}
          plain
          roll={roll}
          directory={directory}
          user={user}
        />
      ))}
      {(manages || rolls.length > SHOWN) && (
        <LinkButton
          label={
            manages
              ? t('Manage rolls')
              : t('See all {count}', { count: rolls.length })
          }
          icon="tag-multiple-outline"
          onPress={onOpen}
        />
      )}
    </Card>
  );
};

export default RollsCard;
