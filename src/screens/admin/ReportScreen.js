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
import { exportKinds } from '../../domain/office/exportKinds';
import { downloadReport } from '../../store/actions/admin';
import { useWorkspace } from '../../store/workspace';
import { formatIsoDate, todayIso } from '../../utils/dates';

const kindOptions = Object.entries(exportKinds).map(([value, { label }]) => ({
  value,
  label,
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
      title="Exports"
      onBack={navigation.goBack}
      footer={
        <PillFooter
          primary={{
            label: isBrowser ? 'Download CSV' : 'Share CSV',
            onPress: share,
          }}
        />
      }
    >
      <ChipGroup
        label="Export"
        options={kindOptions}
        value={kind}
        onChange={setKind}
      />
      <AppText>{summary}</AppText>
      <DateField
        label={isByHandOff ? 'First hand-off date' : 'First move date'}
        {...form.field('from')}
      />
      <DateField
        label={isByHandOff ? 'Last hand-off date' : 'Last move date'}
        {...form.field('to')}
      />
      <AppText variant="label">
        Training and deleted orders are left out.
      </AppText>
    </Screen>
  );
};

export default ReportScreen;
