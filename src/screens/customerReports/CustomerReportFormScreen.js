import { Loading, Screen } from '../../components';
import { t } from '../../domain/language';
import { readReportDraft } from '../../store/actions/customerReports';
import { useAsync } from '../../store/useAsync';
import withJob from '../withJob';
import CustomerReportForm from './CustomerReportForm';

const CustomerReportFormScreen = ({ navigation, job }) => {
  const { data: draft, error } = useAsync(readReportDraft, [job.shipment.id]);
  return draft === undefined && !error ? (
    <Screen title={t('Log a report')} onBack={navigation.goBack}>
      <Loading />
    </Screen>
  ) : (
    <CustomerReportForm job={job} draft={draft} onClose={navigation.goBack} />
  );
};

export default withJob(CustomerReportFormScreen);
