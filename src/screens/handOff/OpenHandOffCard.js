import { useState } from 'react';
import {
  AppText,
  Card,
  LabelValue,
  LinkButton,
  Row,
  StatusChip,
} from '../../components';
import { buildChecklist, handOffName, partyName } from '../../domain/custody';
import { describeGiver, describeReceiver } from '../../domain/custody/parties';
import { t } from '../../domain/language';
import CarryOverOffers from './CarryOverOffers';
import CheckProgress from './CheckProgress';
import ReceiverSheet from './ReceiverSheet';

const describeGap = ({ name, reason }) =>
  reason === 'absent'
    ? t(
        '{name} was absent. The crew sealed a report, so later hand-offs can go ahead. Resume to get the signature.',
        { name },
      )
    : t(
        '{name} refused to sign. The crew sealed a report, so later hand-offs can go ahead. Resume to get the signature.',
        { name },
      );

// Without `onResume`, the screen's footer has the card's two actions.
const OpenHandOffCard = ({ job, handOff, onResume, onCancel }) => {
  const [isChanging, setChanging] = useState(false);
  const { lines, ...summary } = buildChecklist(job, handOff);
  const { unsigned } = handOff;

  return (
    <Card>
      <Row spread>
        <AppText role="heading" aria-level={2} variant="title">
          {handOffName(handOff)}
        </AppText>
        <StatusChip label={t('Not signed yet')} tone="warning" />
      </Row>
      <Row top>
        <LabelValue
          label={t('From')}
          value={partyName(describeGiver(job, handOff))}
        />
        <LabelValue
          label={t('To')}
          value={partyName(describeReceiver(handOff))}
        />
      </Row>
      {unsigned ? (
        <AppText>{describeGap(unsigned)}</AppText>
      ) : (
        <>
          <CheckProgress summary={{ ...summary, listing: lines }} />
          <CarryOverOffers handOff={handOff} />
          <LinkButton
            label={t('Change the receiver')}
            icon="account-edit-outline"
            onPress={() => setChanging(true)}
          />
        </>
      )}
      {onResume && (
        <Row spread wrap>
          <LinkButton
            label={t('Cancel hand-off')}
            icon="close"
            onPress={onCancel}
          />
          <LinkButton
            label={t('Resume')}
            icon="play-outline"
            onPress={onResume}
          />
        </Row>
      )}
      {isChanging && (
        <ReceiverSheet
          job={job}
          handOff={handOff}
          onClose={() => setChanging(false)}
        />
      )}
    </Card>
  );
};

export default OpenHandOffCard;
