import {
  AppText,
  PillFooter,
  Screen,
  showToast,
  TextField,
  useForm,
} from '../../components';
import { organisationSchema } from '../../domain/accounts/schemas';
import { t } from '../../domain/language';
import { saveCarrier } from '../../store/actions/admin';
import { selectOrganisation } from '../../store/selectors';
import { useSelected, useWorkspace } from '../../store/workspace';
import useLeaveGuard from '../useLeaveGuard';

const CarrierScreen = ({ navigation }) => {
  const workspace = useWorkspace();
  const {
    name,
    dotNumber,
    address = '',
    phone = '',
  } = useSelected(selectOrganisation);
  const form = useForm(organisationSchema, {
    name,
    dotNumber: dotNumber ?? '',
    address,
    phone,
  });
  const guard = useLeaveGuard(form.dirty);

  const save = form.submit(async details => {
    await saveCarrier(workspace, details);
    showToast(t('Carrier details saved'));
    guard.leave(navigation.goBack);
  });

  return (
    <Screen
      title={t('Carrier details')}
      onBack={navigation.goBack}
      footer={<PillFooter primary={{ label: t('Save'), onPress: save }} />}
    >
      <TextField
        label={t('Carrier’s name')}
        kind="name"
        {...form.field('name')}
      />
      <TextField
        label={t('USDOT number (optional)')}
        kind="number"
        {...form.field('dotNumber')}
      />
      <TextField
        label={t('Address (optional)')}
        kind="name"
        {...form.field('address')}
      />
      <TextField
        label={t('Phone (optional)')}
        kind="number"
        {...form.field('phone')}
      />
      <AppText variant="label">
        {t('New paperwork prints these. Signed paperwork stays as it is.')}
      </AppText>
      {guard.dialog}
    </Screen>
  );
};

export default CarrierScreen;
