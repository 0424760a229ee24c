import { EmptyState } from '../../components';
import { currentHandOff, hasShortages, openEvents } from '../../domain/custody';
import { beginFoundLater } from '../../store/actions/handOffs';
import { useDownload } from '../../store/job';
import { useWorkspace } from '../../store/workspace';
import DownloadState from '../shipment/DownloadState';
import withJob from '../withJob';
import HandOffFrame from './HandOffFrame';
import NewHandOff from './NewHandOff';
import OpenHandOff from './OpenHandOff';

const NOTHING_YET = {
  title: 'Nothing to hand off yet',
  message: 'List the goods first, then come back for the pickup.',
};

const ENDED = {
  delivered: { icon: 'home-outline', title: 'This shipment is delivered' },
  closed: { icon: 'lock-outline', title: 'This shipment is closed' },
};

const HandOffScreen = ({ job, navigation }) => {
  const workspace = useWorkspace();
  const { id: shipmentId, status } = job.shipment;
  const download = useDownload(shipmentId);

  if (!job.downloaded) {
    return (
      <HandOffFrame job={job}>
        <DownloadState job={job} download={download} />
        <EmptyState
          icon="cloud-download-outline"
          message="A hand-off can start once the whole shipment is on this phone."
        />
      </HandOffFrame>
    );
  }

  const checkOff = ({ id }) =>
    navigation.navigate('CheckOff', { shipmentId, handOffId: id });
  const open = currentHandOff(job);
  if (open) {
    return (
      <OpenHandOff
        key={open.id}
        job={job}
        handOff={open}
        onResume={() => checkOff(open)}
      />
    );
  }

  const events = openEvents(job);
  const pieceFound = hasShortages(job) && {
    label: 'Piece found',
    onPress: () => beginFoundLater(workspace, shipmentId).then(checkOff),
  };
  return events.length > 0 ? (
    <NewHandOff
      key={events.join()}
      job={job}
      events={events}
      pieceFound={pieceFound}
      onStarted={checkOff}
    />
  ) : (
    <HandOffFrame job={job} pills={pieceFound && { primary: pieceFound }}>
      <EmptyState
        {...(ENDED[status] ?? NOTHING_YET)}
        {...(pieceFound && {
          message:
            'Something is still missing. If it turns up, it gets a signed receipt of its own.',
        })}
      />
    </HandOffFrame>
  );
};

export default withJob(HandOffScreen);
