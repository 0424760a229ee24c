import { useState } from 'react';
import { EmptyState, LinkButton } from '../../components';
import { chainOfCustody, listOpenHandOffs } from '../../domain/custody';
import { listGivers } from '../../domain/custody/starting';
import { english, t } from '../../domain/language';
import { useDownload } from '../../store/job';
import { useUser } from '../../store/workspace';
import DownloadState from '../shipment/DownloadState';
import withJob from '../withJob';
import CancelDialog from './CancelDialog';
import HandOffFrame from './HandOffFrame';
import NewHandOff from './NewHandOff';
import OpenHandOffCard from './OpenHandOffCard';

const NOTHING_YET = {
  title: english('Nothing to hand off yet'),
  message: english('List the goods first, then come back for the pickup.'),
};

const NOTHING_LEFT = {
  icon: 'check-all',
  title: english('Nothing is left to hand off'),
};

const ENDED = {
  in_transit: NOTHING_LEFT,
  delivered: {
    icon: 'home-outline',
    title: english('This shipment is delivered'),
  },
  closed: { icon: 'lock-outline', title: english('This shipment is closed') },
};

const HandOffScreen = ({ job, navigation }) => {
  const user = useUser();
  const { id: shipmentId, status } = job.shipment;
  const download = useDownload(shipmentId);
  // A form that the user asked for: 'found', 'kept' or 'another'.
  const [asked, setAsked] = useState(null);
  const [cancelling, setCancelling] = useState(null);

  if (!job.downloaded) {
    return (
      <HandOffFrame job={job}>
        <DownloadState job={job} download={download} />
        <EmptyState
          icon="cloud-download-outline"
          message={t(
            'A hand-off can start once the whole shipment is on this phone.',
          )}
        />
      </HandOffFrame>
    );
  }

  const checkOff = ({ id }) => {
    setAsked(null);
    navigation.navigate('CheckOff', { shipmentId, handOffId: id });
  };
  const holders = listGivers(job, { user });
  const finders = listGivers(job, { user, followUp: true });
  const keepers = listGivers(job, { user, wasKept: true });
  const givers = { found: finders, kept: keepers }[asked] ?? holders;
  const form = {
    job,
    givers,
    followUp: asked === 'found',
    wasKept: asked === 'kept',
    onStarted: checkOff,
  };
  // The form starts afresh when a synced hand-off changes who holds what.
  const formKey = [
    asked,
    chainOfCustody(job).length,
    ...givers.map(({ key }) => key),
  ].join();
  if (asked && givers.length > 0) {
    return <NewHandOff key={formKey} {...form} onBack={() => setAsked(null)} />;
  }

  const open = listOpenHandOffs(job);
  const checking = open.filter(handOff => !handOff.unsigned);
  const sole = checking.length === 1 && checking[0];
  const cards = (
    <>
      {open.map(handOff => (
        <OpenHandOffCard
          key={handOff.id}
          job={job}
          handOff={handOff}
          onResume={handOff !== sole && (() => checkOff(handOff))}
          onCancel={() => setCancelling(handOff)}
        />
      ))}
      {keepers.length > 0 && (
        <LinkButton
          label={t('Pick up kept items')}
          icon="home-export-outline"
          onPress={() => setAsked('kept')}
        />
      )}
      {cancelling && (
        <CancelDialog
          handOff={cancelling}
          onClose={() => setCancelling(null)}
        />
      )}
    </>
  );
  const pieceFound = finders.length > 0 && {
    label: t('Piece found'),
    onPress: () => setAsked('found'),
  };

  if (checking.length > 0) {
    const pills = sole && {
      secondary: {
        label: t('Cancel hand-off'),
        onPress: () => setCancelling(sole),
      },
      primary: { label: t('Resume'), onPress: () => checkOff(sole) },
    };
    return (
      <HandOffFrame job={job} pills={pills}>
        {cards}
        {holders.length > 0 && (
          <LinkButton
            label={t('Start another hand-off')}
            icon="plus"
            onPress={() => setAsked('another')}
          />
        )}
        {pieceFound && <LinkButton icon="magnify" {...pieceFound} />}
      </HandOffFrame>
    );
  }
  const idle = ENDED[status] ?? (open.length > 0 ? NOTHING_LEFT : NOTHING_YET);
  return holders.length > 0 ? (
    <NewHandOff key={formKey} {...form} pieceFound={pieceFound}>
      {cards}
    </NewHandOff>
  ) : (
    <HandOffFrame job={job} pills={pieceFound && { primary: pieceFound }}>
      {cards}
      <EmptyState
        icon={idle.icon}
        title={t(idle.title)}
        message={
          pieceFound
            ? t(
                'Something is still missing. If it turns up, it gets a signed receipt of its own.',
              )
            : idle.message && t(idle.message)
        }
      />
    </HandOffFrame>
  );
};

export default withJob(HandOffScreen);
