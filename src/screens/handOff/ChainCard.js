import { View } from 'react-native';
import { AppText, Card } from '../../components';
import { chainOfCustody } from '../../domain/custody';
import { describeParties } from '../../domain/custody/checkOff/wording';
import { counted } from '../../domain/plural';
import { formatDateTime } from '../../utils/dates';
import TimelineStep from '../history/TimelineStep';
import { eventIcons } from './looks';

const ChainCard = ({ job }) => {
  const chain = chainOfCustody(job);
  return (
    chain.length > 0 && (
      <Card title="Earlier hand-offs">
        <View>
          {chain.map(({ handOff, title, at, itemCount }, index) => (
            <TimelineStep
              key={handOff.id}
              icon={eventIcons[handOff.event]}
              tone={handOff.unsigned ? 'warning' : 'neutral'}
              title={title}
              time={formatDateTime(at)}
              isLast={index === chain.length - 1}
            >
              <AppText>{describeParties(job, handOff)}</AppText>
              <AppText variant="label">
                {handOff.unsigned
                  ? `${counted(itemCount, 'item')} · Not signed by ${handOff.unsigned.name}`
                  : counted(itemCount, 'item')}
              </AppText>
            </TimelineStep>
          ))}
        </View>
      </Card>
    )
  );
};

export default ChainCard;
