import { useState } from 'react';
import { Checkbox, List, AppText, PillFooter, Screen } from '../../components';
import { activeCrew } from '../../domain/accounts/crew';
import { t } from '../../domain/language';
import { roleName } from '../../domain/roles';
import { assignCrew } from '../../store/actions/admin';
import { useDirectory, useWorkspace } from '../../store/workspace';
import useLeaveGuard from '../useLeaveGuard';
import withJob from '../withJob';

const AssignCrewScreen = ({ navigation, job: { shipment } }) => {
  const workspace = useWorkspace();
  const crew = activeCrew(useDirectory());
  const [before] = useState(shipment.assignedUserIds);
  const [chosen, setChosen] = useState(before);
  const guard = useLeaveGuard(chosen !== before);

  const tick = (id, isOn) =>
    setChosen(ids => (isOn ? [...ids, id] : ids.filter(other => other !== id)));

  const save = async () => {
    await assignCrew(workspace, shipment.id, before, chosen);
    guard.leave(navigation.goBack);
  };

  return (
    <Screen
      title={t('Assign crew · {number}', { number: shipment.number })}
      onBack={navigation.goBack}
      scroll={false}
      footer={<PillFooter primary={{ label: t('Save'), onPress: save }} />}
    >
      <List
        data={crew}
        extraData={chosen}
        header={
          <AppText variant="label">
            {t('Their phones list this shipment and keep it for use offline.')}
          </AppText>
        }
        renderItem={({ item: { id, name, role } }) => (
          <Checkbox
            label={`${name} · ${roleName(role)}`}
            value={chosen.includes(id)}
            onChange={isOn => tick(id, isOn)}
          />
        )}
      />
      {guard.dialog}
    </Screen>
  );
};

export default withJob(AssignCrewScreen);
