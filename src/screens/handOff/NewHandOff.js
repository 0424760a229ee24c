import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Card,
  ChipGroup,
  LabelValue,
  Notice,
  Row,
  Tile,
  useForm,
} from '../../components';
import { eventNames, partyName } from '../../domain/custody';
import { describeItems } from '../../domain/custody/checkOff/choosing';
import {
  buildStartRequest,
  buildStartValues,
  listGiversAt,
  startForm,
} from '../../domain/custody/checkOff/startForm';
import { hasSignedInventory } from '../../domain/documents';
import { english, t } from '../../domain/language';
import { beginHandOff } from '../../store/actions/handOffs';
import { useUser, useWorkspace } from '../../store/workspace';
import HandOffFrame from './HandOffFrame';
import ItemChoiceFields from './ItemChoiceFields';
import { eventIcons } from './looks';
import ReceiverFields from './ReceiverFields';

const START_LABELS = {
  pickup: english('Start pickup'),
  transfer: english('Start transfer'),
  delivery: english('Start delivery'),
};

// With `followUp`, it hands over items that were missing, and with `wasKept`,
// items that the customer kept. Nothing is saved until Start.
const NewHandOff = ({
  job,
  givers,
  followUp,
  wasKept,
  pieceFound,
  onStarted,
  onBack,
  children,
}) => {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const user = useUser();
  const shipmentId = job.shipment.id;
  const offer = chosen =>
    buildStartValues(job, user, { followUp, wasKept, ...chosen });
  const form = useForm(startForm, offer({}));
  const { event, from } = form.values;
  const choices = listGiversAt(givers, event);
  const giver = givers.find(({ key }) => key === from);

  const beginThen = next =>
    form.submit(async values =>
      next(
        await beginHandOff(
          workspace,
          shipmentId,
          buildStartRequest(values, { followUp, wasKept }),
        ),
      ),
    );
  const signBoth = () =>
    navigation.navigate('Signing', {
      shipmentId,
      purpose: 'inventoryAndPickup',
    });

  return (
    <HandOffFrame
      job={job}
      title={
        (followUp && t('Piece found')) ||
        (wasKept && t('Kept items')) ||
        undefined
      }
      onBack={onBack}
      pills={{
        secondary: pieceFound,
        primary: {
          label: t(START_LABELS[event]),
          onPress: beginThen(onStarted),
        },
      }}
    >
      {children}
      <Card
        title={followUp ? t('Hand over what was found') : t('Next hand-off')}
      >
        <Row top wrap gap={6}>
          {Object.entries(eventNames).map(([option, name]) => (
            <Tile
              key={option}
              style={styles.event}
              label={t(name)}
              icon={eventIcons[option]}
              selected={option === event}
              disabled={listGiversAt(givers, option).length === 0}
              onPress={() =>
                option !== event && form.reset(offer({ event: option, from }))
              }
            />
          ))}
        </Row>
        {choices.length > 1 && (
          <ChipGroup
            label={t('Who hands it over?')}
            options={choices.map(({ key, party }) => ({
              value: key,
              label: party.company || party.name,
            }))}
            value={from}
            onChange={key =>
              key !== from && form.reset(offer({ event, from: key }))
            }
          />
        )}
        {choices.length === 1 && (followUp || givers.length > 1) && (
          <LabelValue
            grow={0}
            label={t('From')}
            value={partyName(giver.party)}
          />
        )}
        {followUp && (
          <LabelValue
            grow={0}
            label={t('Missing')}
            value={describeItems(giver.items)}
          />
        )}
        <ReceiverFields job={job} form={form} />
        {!followUp && (
          <ItemChoiceFields
            job={job}
            giver={giver}
            form={form}
            asksWhy={!wasKept}
          />
        )}
      </Card>
      {event === 'pickup' &&
        !followUp &&
        !wasKept &&
        !hasSignedInventory(job) && (
          <Notice
            message={t(
              'Loading as you list? Sign the inventory and the pickup together, with no second walk.',
            )}
            action={{ label: t('Sign both now'), onPress: beginThen(signBoth) }}
          />
        )}
    </HandOffFrame>
  );
};

const styles = StyleSheet.create({
  // As wide as its word, which must not break.
  event: { flex: 0, flexGrow: 1, flexBasis: 'auto' },
});

export default NewHandOff;
