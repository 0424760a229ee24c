import { useState } from 'react';
import { Notice } from '../../components';
import { crewName } from '../../domain/custody/parties';
import { counted } from '../../domain/plural';
import { findLateTags, listRollClashes } from '../../domain/tags/rollClashes';
import { relabelLateTags } from '../../store/actions/rollClashes';
import { useWorkspace } from '../../store/workspace';
import RollClashSheet from './RollClashSheet';

const RollClashNotices = ({ job }) => {
  const workspace = useWorkspace();
  const [settling, setSettling] = useState(null);
  const late = findLateTags(job).labels;
  const nameHolder = roll => crewName(job, roll.holderUserId ?? roll.createdBy);

  return (
    <>
      {listRollClashes(job).map(clash => (
        <Notice
          key={clash.roll.id}
          tone="warning"
          icon="tag-multiple-outline"
          title={`Two rolls share ${counted(clash.labels.length, 'tag')}, from ${clash.labels[0]}`}
          message={`${nameHolder(clash.otherRoll)} and ${nameHolder(clash.roll)} gave out the same numbers. Rename one roll, and leave every sticker where it is.`}
          action={{
            label: `Rename ${nameHolder(clash.roll)}’s roll`,
            onPress: () => setSettling(clash),
          }}
        />
      ))}
      {late.length > 0 && (
        <Notice
          tone="warning"
          icon="tag-multiple-outline"
          title={`${counted(late.length, 'tag')} came from a roll that has been renamed`}
          message="Give them the roll’s new prefix. No sticker changes."
          action={{
            label: 'Use the new prefix',
            onPress: () => relabelLateTags(workspace, job.shipment.id),
          }}
        />
      )}
      {settling && (
        <RollClashSheet
          job={job}
          clash={settling}
          holder={nameHolder(settling.roll)}
          onClose={() => setSettling(null)}
        />
      )}
    </>
  );
};

export default RollClashNotices;
