import { useNavigation } from '@react-navigation/native';
import { Card, Notice, Row, Tile, useForm } from '../../components';
import {
  likelyEvent,
  receiverForm,
  usualReceiver,
} from '../../domain/custody/checkOff/receivers';
import { eventNames } from '../../domain/custody';
import { hasSignedInventory } from '../../domain/documents';
import { beginHandOff } from '../../store/actions/handOffs';
import { useUser, useWorkspace } from '../../store/workspace';
import HandOffFrame from './HandOffFrame';
import { eventIcons } from './looks';
import ReceiverFields from './ReceiverFields';

const NewHandOff = ({ job, events, pieceFound, onStarted }) => {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const user = useUser();
  const shipmentId = job.shipment.id;
  const form = useForm(
    receiverForm,
    usualReceiver(job, likelyEvent(job, events, user), user),
  );
  const start = form.submit(async ({ event, ...to }) =>
    onStarted(await beginHandOff(workspace, shipmentId, { event, to })),
  );
  const chosen = form.values.event;

  return (
    <HandOffFrame
      job={job}
      pills={{
        secondary: pieceFound,
        primary: { label: `Start ${chosen}`, onPress: start },
      }}
    >
      <Card title="Next hand-off">
        <Row top gap={6}>
          {Object.entries(eventNames).map(([event, name]) => (
            <Tile
              key={event}
              label={name}
              icon={eventIcons[event]}
              selected={event === chosen}
              disabled={!events.includes(event)}
              onPress={() =>
                event !== chosen && form.reset(usualReceiver(job, event, user))
              }
            />
          ))}
        </Row>
        <ReceiverFields job={job} form={form} />
      </Card>
      {chosen === 'pickup' && !hasSignedInventory(job) && (
        <Notice
          message="Loading as you list? Sign the inventory and the pickup together, with no second walk."
          action={{
            label: 'Sign both now',
            onPress: () =>
              navigation.navigate('Signing', {
                shipmentId,
                purpose: 'inventory',
              }),
          }}
        />
      )}
    </HandOffFrame>
  );
};

export default NewHandOff;
