import {
  EmptyState,
  List,
  ListRow,
  PillFooter,
  Screen,
  StatusChip,
} from '../../components';
import { translateItemName } from '../../domain/catalog/translate';
import { english, t } from '../../domain/language';
import { listFindings } from '../../domain/office/findings';
import { lastName } from '../../domain/orders/names';
import { useDownload } from '../../store/job';
import { formatDate } from '../../utils/dates';
import DownloadState from '../shipment/DownloadState';
import withJob from '../withJob';

const chips = {
  loss: { label: english('Missing'), tone: 'missing' },
  damage: { label: english('New damage'), tone: 'damaged' },
};

const FindingsScreen = ({ navigation, job }) => {
  const { id: shipmentId, customerName } = job.shipment;
  const download = useDownload(shipmentId);
  const open = route => () => navigation.navigate(route, { shipmentId });

  return (
    <Screen
      title={t('Loss and damage · {name}', {
        name: lastName(customerName),
      })}
      scroll={false}
      onBack={navigation.goBack}
      footer={
        <PillFooter
          secondary={{ label: t('Shipment'), onPress: open('Shipment') }}
          primary={{
            label: t('Paperwork'),
            onPress: open('ShipmentPaperwork'),
          }}
        />
      }
    >
      <List
        header={<DownloadState job={job} download={download} />}
        data={job.downloaded ? listFindings(job) : []}
        keyExtractor={(finding, at) => String(at)}
        renderItem={({
          item: { item, kind, description, step, at, custodian },
        }) => (
          <ListRow
            chevron
            title={`${item.tagLabel} ${translateItemName(item.name)}`}
            subtitle={[
              description,
              `${step}, ${formatDate(at)}`,
              t('In the care of {custodian}', { custodian }),
            ].join('\n')}
            chip={
              <StatusChip
                label={t(chips[kind].label)}
                tone={chips[kind].tone}
              />
            }
            onPress={() =>
              navigation.navigate('ItemHistory', {
                shipmentId,
                itemId: item.id,
              })
            }
          />
        )}
        empty={
          job.downloaded ? (
            <EmptyState
              icon="check-circle-outline"
              title={t('Nothing is missing or newly damaged')}
            />
          ) : null
        }
      />
    </Screen>
  );
};

export default withJob(FindingsScreen);
