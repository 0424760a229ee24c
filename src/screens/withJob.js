import { useEffect } from 'react';
import { EmptyState, Loading, Screen, TrainingContext } from '../components';
import { t } from '../domain/language';
import { useJob } from '../store/job';

const describeDeleted = () => ({
  icon: 'delete-outline',
  title: t('This order was deleted'),
});

// A bookmark may be opened before the first sync has brought its shipment.
const describeAbsent = () => ({
  icon: 'cloud-download-outline',
  title: t('This shipment is not here yet'),
  message: t(
    'It appears as soon as it has synced. If it does not, check the address.',
  ),
});

// Gives a screen the `job` of its route's shipment, once that is in memory.
// Another phone may delete the order, or join it to another, while the
// screen is open.
const withJob = JobScreen => {
  const WithJob = props => {
    const { navigation, route } = props;
    const job = useJob(route.params.shipmentId);
    const joinedInto = job?.shipment?.joinedInto;

    useEffect(() => {
      if (joinedInto) {
        navigation.setParams({ shipmentId: joinedInto });
      }
    }, [navigation, joinedInto]);

    if (job?.shipment && !job.shipment.deleted) {
      return (
        <TrainingContext value={job.shipment.source === 'training'}>
          <JobScreen {...props} job={job} />
        </TrainingContext>
      );
    }
    return (
      <Screen title={t('Shipment')} onBack={navigation.goBack}>
        {job && !joinedInto ? (
          <EmptyState
            {...(job.shipment ? describeDeleted() : describeAbsent())}
            action={{ label: t('Shipments'), onPress: navigation.popToTop }}
          />
        ) : (
          <Loading />
        )}
      </Screen>
    );
  };
  return WithJob;
};

export default withJob;
