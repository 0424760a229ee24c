import { useState } from 'react';
import {
  AppText,
  ChipGroup,
  DateField,
  PillFooter,
  Screen,
  useForm,
} from '../../components';
import { isBrowser } from '../../device/appInfo';
import { shareFile } from '../../device/share';
import { dateRangeSchema } from '../../domain/accounts/schemas';
import { DAY } from '../../domain/durations';
import { t } from '../../domain/language';
import { exportKinds } from '../../domain/office/exportKinds';
import { downloadReport } from '../../store/actions/admin';
import { useWorkspace } from '../../store/workspace';
import { formatIsoDate, todayIso } from '../../utils/dates';

const listKinds = () =>
  Object.entries(exportKinds).map(([value, { label }]) => ({
    value,
    label: t(label),
  }));

const ReportScreen = ({ navigation }) => {
  const workspace = useWorkspace();
  const [kind, setKind] = useState('shipments');
  const { label, summary, isByHandOff } = exportKinds[kind];
  const form = useForm(dateRangeSchema, {
    from: formatIsoDate(Date.now() - 30 * DAY),
    to: todayIso(),
  });

  const share = form.submit(async range =>
    shareFile(workspace.folder, await downloadReport(workspace, kind, range), {
      fileName: `${label} ${range.from} to ${range.to}.csv`,
      mimeType: 'text/csv',
    }),
  );

  return (
    <Screen
      title={t('Exports')}
      onBack={navigation.goBack}
      footer={
        <PillFooter
          primary={{
            label: isBrowser ? t('Download CSV') : t('Share CSV'),
            onPress: share,
          }}
        />
      }
    >
      <ChipGroup
        label={t('Export')}
        options={listKinds()}
        value={kind}
        onChange={setKind}
      />
      <AppText>{t(summary)}</AppText>
      <DateField
        label={isByHandOff ? t('First hand-off date') : t('First move date')}
        {...form.field('from')}
      />
      <DateField
        label={isByHandOff ? t('Last hand-off date') : t('Last move date')}
        {...form.field('to')}
      />
      <AppText variant="label">
        {t('Training and deleted orders are left out.')}
      </AppText>
    </Screen>
  );
};

export default ReportScreen;
