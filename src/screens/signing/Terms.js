import { StyleSheet, View } from 'react-native';
import { AppText, Card, LabelValue, Row } from '../../components';
import { partyName } from '../../domain/custody/index';
import { space } from '../../theme';

// Whom and what the documents are about, and what signing each one says.
const Terms = ({ sitting }) => {
  const { carrier, shipment } = sitting.documents[0].snapshot;
  return (
    <View style={styles.terms}>
      {sitting.documents.map(({ id, title, snapshot }) => (
        <Card key={id} title={title}>
          <AppText>{snapshot.statement}</AppText>
        </Card>
      ))}
      <Card>
        <Row top>
          <LabelValue label="Carrier" value={carrier.name} />
          <LabelValue label="Shipment" value={shipment.number} />
        </Row>
        <Row top>
          <LabelValue label="From" value={shipment.originAddress} />
          <LabelValue label="To" value={shipment.destAddress} />
        </Row>
        <Row top>
          {sitting.parties.map(party => (
            <LabelValue
              key={party.side}
              label={party.label}
              value={partyName(party)}
            />
          ))}
        </Row>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  terms: { padding: space.md, gap: space.sm },
});

export default Terms;
