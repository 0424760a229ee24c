import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Divider,
  LabelValue,
  Row,
  StatusChip,
} from '../../components';
import { chainOfCustody, custodianOf, partyName } from '../../domain/custody';
import { formatDateTime } from '../../utils/dates';
import TimelineStep from '../history/TimelineStep';
import { eventIcons } from './looks';

const CustodyCard = ({ job }) => {
  const chain = chainOfCustody(job);
  return (
    <Card>
      <Row>
        <LabelValue
          label="In the custody of"
          value={partyName(custodianOf(job))}
        />
        <StatusChip status={job.shipment.status} />
      </Row>
      {chain.length > 0 && (
        <>
          <Divider />
          <View style={styles.chain}>
            {chain.map(({ handOff, title, from, to, at }, index) => (
              <TimelineStep
                key={handOff.id}
                icon={handOff.followUp ? 'magnify' : eventIcons[handOff.event]}
                title={title}
                time={formatDateTime(at)}
                isLast={index === chain.length - 1}
              >
                <AppText>{`${partyName(from)} to ${partyName(to)}`}</AppText>
              </TimelineStep>
            ))}
          </View>
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  chain: { paddingTop: 4 },
});

export default CustodyCard;
