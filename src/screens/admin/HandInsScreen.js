import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  ConfirmDialog,
  Notice,
  PillFooter,
  Screen,
} from '../../components';
import { describeServerError } from '../../domain/errors';
import { plural, t } from '../../domain/language';
import {
  acceptHandIn,
  discardHandIn,
  fetchHandIns,
} from '../../store/actions/admin';
import { useAsync } from '../../store/useAsync';
import { useWorkspace } from '../../store/workspace';
import { space } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import ServerList from '../ServerList';
import HandedInShipment from './HandedInShipment';

const MOST_REASONS = 5;

const describeEmptyList = () => ({
  icon: 'tray-arrow-down',
  title: t('Nothing to review'),
  message: t(
    'When you remove someone, work still on their phone arrives here.',
  ),
});

const describeOutcome = ({ accepted, refused }) => {
  const reasons = Array.from(new Set(refused.map(describeServerError)));
  return refused.length === 0
    ? {
        tone: 'success',
        title: plural(
          accepted,
          '{count} change accepted',
          '{count} changes accepted',
        ),
      }
    : {
        tone: 'warning',
        title: plural(
          accepted,
          '{count} change accepted, {rejected} refused',
          '{count} changes accepted, {rejected} refused',
          { rejected: refused.length },
        ),
        message: reasons.slice(0, MOST_REASONS).join('\n'),
      };
};

const describeLoss = ({ shipments }) => {
  const numbers = shipments
    .filter(({ signed }) => signed.length > 0)
    .map(({ number }) => number);
  return numbers.length > 0
    ? t(
        'It holds signed paperwork for {numbers}, which will be missing from the record. You cannot accept it later.',
        { numbers: numbers.join(', ') },
      )
    : t('It will reach no shipment. You cannot accept it later.');
};

const HandInsScreen = ({ navigation }) => {
  const workspace = useWorkspace();
  const handIns = useAsync(fetchHandIns);
  const [outcome, setOutcome] = useState(null);
  const [discarding, setDiscarding] = useState(null);

  const accept = async ({ id }) =>
    setOutcome(await acceptHandIn(workspace, id).finally(handIns.reload));

  return (
    <Screen
      title={t('Handed-in work')}
      onBack={navigation.goBack}
      scroll={false}
    >
      <ServerList
        spaced
        source={handIns}
        empty={describeEmptyList()}
        header={
          outcome && (
            <Notice style={styles.outcome} {...describeOutcome(outcome)} />
          )
        }
        renderItem={({ item }) => (
          <Card>
            <AppText variant="title">{item.userName}</AppText>
            <AppText variant="label">
              {`${item.changeCount > 0 ? plural(item.changeCount, '{count} change', '{count} changes') : t('Signed PDFs')} · ${formatDateTime(item.receivedAt)}`}
            </AppText>
            {item.shipments.map(work => (
              <HandedInShipment key={work.shipmentId} work={work} />
            ))}
            <PillFooter
              secondary={{
                label: t('Discard'),
                onPress: () => setDiscarding(item),
              }}
              primary={{ label: t('Accept'), onPress: () => accept(item) }}
            />
          </Card>
        )}
      />
      <ConfirmDialog
        visible={discarding !== null}
        danger
        title={t('Discard {name}’s work?', {
          name: discarding?.userName,
        })}
        message={discarding && describeLoss(discarding)}
        confirmLabel={t('Yes, discard')}
        onConfirm={() => discardHandIn(workspace, discarding.id)}
        onClose={() => setDiscarding(null)}
        onDone={handIns.reload}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  outcome: { marginBottom: space.sm },
});

export default HandInsScreen;
