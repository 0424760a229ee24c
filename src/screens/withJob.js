import { EmptyState, Loading, Screen, TrainingContext } from '../components';
import { useJob } from '../store/job';

// Gives a screen the `job` of its route's shipment, once that is in memory.
// Another phone may delete the order while the screen is open.
const withJob = JobScreen => {
  const WithJob = props => {
    const { navigation, route } = props;
    const job = useJob(route.params.shipmentId);
    if (job?.shipment && !job.shipment.deleted) {
      return (
        <TrainingContext value={job.shipment.source === 'training'}>
          <JobScreen {...props} job={job} />
        </TrainingContext>
      );
    }
    return (
      <Screen title="Shipment" onBack={navigation.goBack}>
        {job ? (
          <EmptyState
            icon="delete-outline"
            title="This order was deleted"
            action={{ label: 'Shipments', onPress: navigation.popToTop }}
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
