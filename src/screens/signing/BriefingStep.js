import { useState } from 'react';
import {
  Card,
  ConfirmDialog,
  ListRow,
  Notice,
  PillFooter,
  Screen,
  SectionHeading,
} from '../../components';
import { partyName } from '../../domain/custody/index';
import { t } from '../../domain/language';
import { findQuestionBeforeSigning } from '../../domain/passing/crewOnJob';
import { listRollClashes } from '../../domain/tags/rollClashes';
import CrewOnJob from '../passing/CrewOnJob';
import RollClashNotices from '../tags/RollClashNotices';

// What the crew settles before the phone changes hands.
const BriefingStep = ({ frame, job, state, flow, onOpenItem, onGetWork }) => {
  const { request, sitting, warnings, offersPickup, crew } = state;
  const [isAsking, setAsking] = useState(false);
  const question = crew && findQuestionBeforeSigning(crew);
  // Renaming a roll settles its tags, so they need no word about retagging.
  const hasRollClash = listRollClashes(job).length > 0;
  const shownWarnings = warnings.filter(
    ({ code }) => !(hasRollClash && code === 'duplicate_tags'),
  );
  const withPickup = request.purpose === 'inventoryAndPickup';
  const fix = ([itemId]) =>
    itemId && {
      label: t('Open {tag}', {
        tag: job.contents.get('items', itemId).tagLabel,
      }),
      onPress: () => onOpenItem(itemId),
    };

  return (
    <Screen
      {...frame}
      title={t('Before signing')}
      footer={
        <PillFooter
          primary={{
            label: t('Start review'),
            icon: 'lock-outline',
            disabled: sitting === null,
            onPress: question ? () => setAsking(true) : flow.beginReview,
          }}
        />
      }
    >
      {request.isReplacement && (
        <Notice
          icon="file-replace-outline"
          message={t(
            'This is a new inventory of every item. It names the one that it replaces, which is kept unchanged.',
          )}
        />
      )}
      <RollClashNotices job={job} />
      {shownWarnings.map(({ message, blocks, itemIds }) => (
        <Notice
          key={message}
          tone={blocks ? 'error' : 'warning'}
          message={message}
          action={fix(itemIds)}
        />
      ))}
      {warnings.length === 0 && !question && (
        <Notice
          tone="success"
          message={t('Nothing needs attention before signing.')}
        />
      )}
      {crew && (
        <CrewOnJob crew={crew} onHeard={flow.followJob} onGetWork={onGetWork} />
      )}
      {offersPickup && sitting && (
        <>
          <SectionHeading title={t('What is signed now?')} />
          <Card flush>
            <ListRow
              icon="clipboard-text-outline"
              title={t('Inventory only')}
              subtitle={t('The goods stay with the customer until the pickup.')}
              selected={!withPickup}
              onPress={() => flow.amendRequest({ purpose: 'inventory' })}
            />
            <ListRow
              icon="truck-outline"
              title={t('Inventory and pickup')}
              subtitle={
                withPickup
                  ? t('{name} takes custody, with no second walk.', {
                      name: partyName(sitting.parties[0]),
                    })
                  : t('The crew takes custody, with no second walk.')
              }
              selected={withPickup}
              onPress={() =>
                flow.amendRequest({ purpose: 'inventoryAndPickup' })
              }
            />
          </Card>
        </>
      )}
      {sitting && (
        <Notice
          tone="neutral"
          icon="lock-outline"
          message={t(
            'Next, the app shows only this paperwork, so you can hand the phone over. {first} signs first, then {second}.',
            {
              first: partyName(sitting.signers[0]),
              second: partyName(sitting.signers[1]),
            },
          )}
        />
      )}
      <ConfirmDialog
        {...question}
        visible={isAsking && Boolean(question)}
        cancelLabel={t('Go back')}
        onConfirm={flow.beginReview}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
};

export default BriefingStep;
