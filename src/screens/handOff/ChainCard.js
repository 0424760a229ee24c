import { View } from 'react-native';
import { AppText, Card } from '../../components';
import { chainOfCustody } from '../../domain/custody';
import { describeParties } from '../../domain/custody/checkOff/wording';
import { plural, t } from '../../domain/language';
import { formatDateTime } from '../../utils/dates';
import TimelineStep from '../history/TimelineStep';
import { eventIcons } from './looks';

const ChainCard = ({ job }) => {
  const chain = chainOfCustody(job);
  return (
    chain.length > 0 && (
      <Card title={t('Earlier hand-offs')}>
        <View>
          {chain.map(({ handOff, title, at, itemCount }, index) => (
            <TimelineStep
              key={handOff.id}
              icon={eventIcons[handOff.event]}
              tone={handOff.unsigned ? 'warning' : 'neutral'}
              title={t(title)}
              time={formatDateTime(at)}
              isLast={index === chain.length - 1}
            >
              <AppText>{describeParties(job, handOff)}</AppText>
              <AppText variant="label">
                {[
                  plural(itemCount, '{count} item', '{count} items'),
                  handOff.unsigned &&
                    t('Not signed by {name}', { name: handOff.unsigned.name }),
                ]
                  .filter(Boolean)
                  .join(' · ')}
              </AppText>
            </TimelineStep>
          ))}
        </View>
      </Card>
    )
  );
};

export default ChainCard;
