import { EmptyState, errorMessage, Loading, Screen } from '../../components';
import { t } from '../../domain/language';
import { useDownload } from '../../store/job';
import withJob from '../withJob';
import DocumentScreen from './DocumentScreen';

const AwaitedDocument = ({ navigation, job }) => {
  const { error, retry } = useDownload(job.shipment.id);
  return (
    <Screen title={t('Document')} onBack={navigation.goBack}>
      {error || job.downloaded ? (
        <EmptyState
          icon="file-alert-outline"
          title={t('This document is not here')}
          message={
            error
              ? errorMessage(error)
              : t(
                  'It appears as soon as it has synced. If it does not, check the address.',
                )
          }
          action={{ label: t('Try again'), variant: 'outline', onPress: retry }}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
};

// A bookmark, or the office's list, may name a document that is not downloaded.
const AddressedDocumentScreen = props => {
  const { draft, documentId } = props.route.params;
  return draft || props.job.contents.get('documents', documentId) ? (
    <DocumentScreen {...props} />
  ) : (
    <AwaitedDocument {...props} />
  );
};

export default withJob(AddressedDocumentScreen);
