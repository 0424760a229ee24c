import { StyleSheet, View } from 'react-native';
import {
  Card,
  EmptyState,
  errorMessage,
  List,
  ListRow,
  Loading,
  Notice,
  PillFooter,
  Screen,
  SectionHeading,
} from '../../components';
import { canReplaceInventory } from '../../domain/documents/index';
import { t } from '../../domain/language';
import { lastName } from '../../domain/orders/names';
import { useDownload } from '../../store/job';
import { usePaperwork } from '../../store/paperwork';
import { space } from '../../theme';
import CustomerReportsLink from '../customerReports/CustomerReportsLink';
import withJob from '../withJob';
import ClaimFileCard from './ClaimFileCard';
import CustomerCopyCard from './CustomerCopyCard';
import DocumentRows from './DocumentRows';
import ExceptionRecord from './ExceptionRecord';
import { describeNextStep } from './nextStep';

const NOTHING = { documents: [], drafts: [], changes: [] };

const ShipmentPaperworkScreen = ({ navigation, job }) => {
  const { shipment } = job;
  const download = useDownload(shipment.id);
  const found = usePaperwork(job);
  const paperwork = found?.documents ? found : NOTHING;
  const { documents, drafts, changes } = paperwork;
  const error = found?.error ?? (job.downloaded ? null : download.error);
  const isReady = found !== null && job.downloaded;
  const isEmpty = documents.length + drafts.length === 0;
  const draft = drafts.find(({ kind }) => kind === 'exception') ?? drafts[0];

  const replacement =
    isReady &&
    canReplaceInventory(job) &&
    describeNextStep(navigation.navigate, shipment.id, { isReplacement: true });

  const header = (
    <View style={styles.header}>
      {error && (
        <Notice
          tone="error"
          title={t('The paperwork is not all on this phone')}
          message={errorMessage(error)}
          action={{ label: t('Try again'), onPress: download.retry }}
        />
      )}
      {!error && !isReady && <Loading />}
      {shipment.contested && (
        <Notice
          tone="warning"
          message={t(
            'Two phones signed for the same step. Both sets of documents are kept.',
          )}
        />
      )}
      {!error && isReady && isEmpty && (
        <EmptyState
          icon="file-sign"
          title={t('Nothing to sign yet')}
          message={t(
            'The inventory appears here once the shipment has an item.',
          )}
        />
      )}
      {!isEmpty && (
        <Card flush>
          <DocumentRows shipmentId={shipment.id} paperwork={paperwork} />
        </Card>
      )}
      {isReady && <CustomerCopyCard job={job} />}
      {replacement && (
        <Card flush>
          <ListRow
            chevron
            icon="file-replace-outline"
            title={replacement.label}
            subtitle={t(
              'Every item as it is now, in place of the signed inventory.',
            )}
            onPress={replacement.onPress}
          />
        </Card>
      )}
      <CustomerReportsLink job={job} />
      {isReady && documents.length > 0 && <ClaimFileCard shipment={shipment} />}
      {changes.length > 0 && (
        <SectionHeading
          title={t('Changed after signing')}
          detail={changes.length}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={t('Paperwork · {name}', { name: lastName(shipment.customerName) })}
      scroll={false}
      onBack={navigation.goBack}
      footer={
        draft && (
          <PillFooter
            primary={describeNextStep(
              navigation.navigate,
              shipment.id,
              draft.request,
            )}
          />
        )
      }
    >
      <List
        spaced
        header={header}
        data={changes}
        keyExtractor={record => record.itemId}
        renderItem={({ item }) => <ExceptionRecord job={job} record={item} />}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: space.sm },
});

export default withJob(ShipmentPaperworkScreen);
