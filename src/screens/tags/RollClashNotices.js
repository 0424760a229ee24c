import { useState } from 'react';
import { Notice } from '../../components';
import { crewName, translateCrewName } from '../../domain/custody/parties';
import { plural, t } from '../../domain/language';
import { findLateTags, listRollClashes } from '../../domain/tags/rollClashes';
import { relabelLateTags } from '../../store/actions/rollClashes';
import { useWorkspace } from '../../store/workspace';
import RollClashSheet from './RollClashSheet';

const RollClashNotices = ({ job }) => {
  const workspace = useWorkspace();
  const [settling, setSettling] = useState(null);
  const late = findLateTags(job).labels;
  const nameHolder = roll =>
    translateCrewName(crewName(job, roll.holderUserId ?? roll.createdBy));

  return (
    <>
      {listRollClashes(job).map(clash => (
        <Notice
          key={clash.roll.id}
          tone="warning"
          icon="tag-multiple-outline"
          title={t('Two rolls share {count} tags, from {tag}', {
            count: clash.labels.length,
            tag: clash.labels[0],
          })}
          message={t(
            '{otherHolder} and {holder} gave out the same numbers. Rename one roll, and leave every sticker where it is.',
            {
              otherHolder: nameHolder(clash.otherRoll),
              holder: nameHolder(clash.roll),
            },
          )}
          action={{
            label: t('Rename {holder}’s roll', {
              holder: nameHolder(clash.roll),
            }),
            onPress: () => setSettling(clash),
          }}
        />
      ))}
      {late.length > 0 && (
        <Notice
          tone="warning"
          icon="tag-multiple-outline"
          title={plural(
            late.length,
            '{count} tag came from a roll that has been renamed',
            '{count} tags came from a roll that has been renamed',
          )}
          message={t('Give them the roll’s new prefix. No sticker changes.')}
          action={{
            label: t('Use the new prefix'),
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
