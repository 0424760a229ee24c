import { useState } from 'react';
import {
  AppText,
  Divider,
  Notice,
  SectionHeading,
  Sheet,
} from '../../components';
import { plural, t } from '../../domain/language';
import { guessRollFromTag, readRollNumbers } from '../../domain/tags/rollForm';
import { currentRoll, nextTag, tagsLeft } from '../../domain/tags/rolls';
import {
  saveStickerCodes,
  startNewRoll,
  takeExistingRoll,
} from '../../store/actions/tags';
import { useUser, useWorkspace } from '../../store/workspace';
import PrintLabels from './PrintLabels';
import RollForm from './RollForm';
import RollOffers from './RollOffers';
import RollProgress from './RollProgress';
import StickerTeaching from './StickerTeaching';

const describeShortage = left =>
  left === 0
    ? {
        title: t('This roll has run out'),
        message: t('Start a new roll to go on. The item in hand is kept.'),
      }
    : {
        title: plural(
          left,
          'This roll has {count} sticker left',
          'This roll has {count} stickers left',
        ),
        message: t('They are used first. Choose the roll to go on with.'),
      };

const RollChoices = ({ job, isShort, strayTag, onChosen, children }) => {
  const workspace = useWorkspace();
  const user = useUser();
  const [stickerCodes, setStickerCodes] = useState([]);
  const shipmentId = job.shipment.id;
  const roll = strayTag ? null : currentRoll(job, user);

  const choose = async (action, choice) => {
    await action(workspace, shipmentId, choice, {
      finishesCurrent: Boolean(roll) && isShort,
      forTag: strayTag,
    });
    await onChosen();
  };

  return (
    <>
      {roll && isShort && (
        <Notice tone="warning" {...describeShortage(tagsLeft(job, roll))} />
      )}
      {roll && !isShort && (
        <>
          <RollProgress job={job} roll={roll} />
          <StickerTeaching
            roll={roll}
            likelyNo={nextTag(job, roll)?.tagNo}
            invitation={t('Learn this roll’s barcodes')}
            onChange={codes =>
              saveStickerCodes(workspace, shipmentId, roll, codes)
            }
          />
          <PrintLabels roll={roll} firstNo={nextTag(job, roll)?.tagNo} />
          <Divider />
        </>
      )}
      {children}
      <RollOffers
        job={job}
        user={user}
        forTag={strayTag}
        onTake={({ id }) => choose(takeExistingRoll, id)}
      />
      <SectionHeading title={t('Start a new roll')} />
      <AppText>
        {t('Copy the color and first number from the roll in your hand.')}
      </AppText>
      <RollForm
        roll={strayTag && guessRollFromTag(strayTag)}
        submitLabel={t('Start roll')}
        onSubmit={fields => choose(startNewRoll, { ...fields, stickerCodes })}
        renderMore={typed => {
          const numbers = readRollNumbers(typed);
          return (
            numbers && (
              <StickerTeaching
                roll={{ ...numbers, stickerCodes }}
                likelyNo={numbers.startNo}
                invitation={t('Stickers with barcodes? Scan one')}
                onChange={setStickerCodes}
              />
            )
          );
        }}
      />
    </>
  );
};

// `isShort` says that the roll in hand cannot tag the item, and `strayTag` is a
// sticker whose roll is wanted. `onChosen` follows `onClose`.
const RollSheet = ({ visible, strayTag, onClose, onChosen, ...choices }) =>
  visible && (
    <Sheet
      visible
      title={
        strayTag
          ? t('Which roll is {tag} from?', { tag: strayTag.tagLabel })
          : t('Tag roll')
      }
      onClose={onClose}
    >
      <RollChoices
        {...choices}
        strayTag={strayTag}
        onChosen={() => {
          onClose();
          return onChosen?.();
        }}
      />
    </Sheet>
  );

export default RollSheet;
