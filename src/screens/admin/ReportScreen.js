import {
  AppText,
  DateField,
  PillFooter,
  Screen,
  useForm,
} from '../../components';
import { isBrowser } from '../../device/appInfo';
import { shareFile } from '../../device/share';
import { dateRangeSchema } from '../../domain/accounts/schemas';
import { DAY } from '../../domain/durations';
import { downloadReport } from '../../store/actions/admin';
import { useWorkspace } from '../../store/workspace';
import { formatIsoDate, todayIso } from '../../utils/dates';

const ReportScreen = ({ navigation }) => {
  const workspace = useWorkspace();
  const form = useForm(dateRangeSchema, {
    from: formatIsoDate(Date.now() - 30 * DAY),
    to: todayIso(),
  });

  const share = form.submit(async range =>
    shareFile(workspace.folder, await downloadReport(workspace, range), {
      fileName: `Shipments ${range.from} to ${range.to}.csv`,
      mimeType: 'text/csv',
    }),
  );

  return (
    <Screen
      title="Shipment report"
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
      <DateField label="First move date" {...form.field('from')} />
      <DateField label="Last move date" {...form.field('to')} />
      <AppText variant="label">
        One row for each shipment, with its counts, missing items, new damage
        and changes after signing. Training orders are left out.
      </AppText>
    </Screen>
  );
};

export default ReportScreen;
