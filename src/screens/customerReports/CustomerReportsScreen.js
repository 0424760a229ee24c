import { useState } from 'react';
import {
  ConfirmDialog,
  EmptyState,
  List,
  PillFooter,
  Screen,
} from '../../components';
import { listCustomerReports } from '../../domain/documents/customerReports';
import { t } from '../../domain/language';
import { isAdmin } from '../../domain/roles';
import { withdrawCustomerReport } from '../../store/actions/customerReports';
import { useDownload } from '../../store/job';
import { useUser, useWorkspace } from '../../store/workspace';
import DownloadState from '../shipment/DownloadState';
import withJob from '../withJob';
import CustomerReportCard from './CustomerReportCard';

const CustomerReportsScreen = ({ navigation, job }) => {
  const workspace = useWorkspace();
  const mayLog = isAdmin(useUser());
  const shipmentId = job.shipment.id;
  const download = useDownload(shipmentId);
  const [withdrawing, setWithdrawing] = useState(null);
  const log = {
    label: t('Log a report'),
    disabled: !job.downloaded,
    onPress: () => navigation.navigate('CustomerReportForm', { shipmentId }),
  };

  return (
    <Screen
      title={t('Reported after delivery')}
      scroll={false}
      onBack={navigation.goBack}
      footer={mayLog && <PillFooter primary={log} />}
    >
      <List
        spaced
        header={<DownloadState job={job} download={download} />}
        data={listCustomerReports(job)}
        keyExtractor={({ report }) => report.id}
        renderItem={({ item }) => (
          <CustomerReportCard
            job={job}
            entry={item}
            onWithdraw={mayLog ? setWithdrawing : undefined}
          />
        )}
        empty={
          job.downloaded ? (
            <EmptyState
              icon="comment-alert-outline"
              title={t('Nothing has been reported')}
              message={t(
                'If the customer reports loss or damage later, the office logs their words and photos here, apart from the crew’s findings.',
              )}
            />
          ) : null
        }
      />
      <ConfirmDialog
        visible={withdrawing !== null}
        title={t('Withdraw this report?')}
        message={t('It stays here and in the claim file, marked as withdrawn.')}
        confirmLabel={t('Withdraw')}
        onConfirm={() => withdrawCustomerReport(workspace, withdrawing)}
        onClose={() => setWithdrawing(null)}
      />
    </Screen>
  );
};

export default withJob(CustomerReportsScreen);
