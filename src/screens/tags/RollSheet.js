import { AppText, Notice, SectionHeading, Sheet } from '../../components';
import { currentRoll } from '../../domain/tags/rolls';
import { startNewRoll, takeExistingRoll } from '../../store/actions/tags';
import { useUser, useWorkspace } from '../../store/workspace';
import RollForm from './RollForm';
import RollOffers from './RollOffers';
import RollProgress from './RollProgress';

// `onChosen` follows `onClose` when the user now has a roll to work from.
const RollSheet = ({ job, visible, ended, onClose, onChosen }) => {
  const workspace = useWorkspace();
  const user = useUser();
  if (!visible) {
    return null;
  }
  const roll = currentRoll(job, user);

  const choose = async (action, choice) => {
    await action(workspace, job.shipment.id, choice);
    onClose();
    onChosen?.();
  };

  return (
    <Sheet visible title="Tag roll" onClose={onClose}>
      {ended ? (
        <Notice
          tone="warning"
          title="This roll has run out"
          message="Start a new roll to go on. The item in hand is kept."
        />
      ) : (
        roll && <RollProgress job={job} roll={roll} />
      )}
      <RollOffers
        job={job}
        user={user}
        onTake={({ id }) => choose(takeExistingRoll, id)}
      />
      <SectionHeading title="Start a new roll" />
      <AppText>
        Copy the colour and first number from the roll in your hand.
      </AppText>
      <RollForm
        submitLabel="Start roll"
        onSubmit={fields => choose(startNewRoll, fields)}
      />
    </Sheet>
  );
};

export default RollSheet;
