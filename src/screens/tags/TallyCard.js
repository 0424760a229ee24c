import { StyleSheet } from 'react-native';
import { AppText, Card, LabelValue, Row, TagSticker } from '../../components';
import { runLabel } from '../../domain/tags/gaps';
import { rollName } from '../../domain/tags/rolls';

const TallyCard = ({ tally }) => {
  const { roll, firstNo, used, voided, unaccounted } = tally;
  return (
    <Card>
      <Row wrap>
        <AppText
          role="heading"
          aria-level={2}
          variant="strong"
          style={styles.name}
        >
          {rollName(roll)}
        </AppText>
        {firstNo !== null && (
          <TagSticker label={runLabel(roll, tally)} colour={roll.colour} />
        )}
      </Row>
      <Row top>
        <LabelValue label="Used" value={used} />
        <LabelValue label="Void" value={voided} />
        <LabelValue label="Unaccounted" value={unaccounted.length} grow={1.3} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  name: { flexGrow: 1 },
});

export default TallyCard;
