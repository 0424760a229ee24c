import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  Checkbox,
  LinkButton,
  Row,
  SectionHeading,
  Sheet,
} from '../../components';
import { space } from '../../theme';

const ConsentCard = ({ documents, ...field }) => {
  const [isReading, setReading] = useState(false);
  const { statement, details } = documents[0].snapshot.consent;
  return (
    <Card>
      <Row style={styles.row}>
        <Checkbox label={statement} style={styles.box} {...field} />
        <LinkButton label="Details" onPress={() => setReading(true)} />
      </Row>
      <Sheet
        visible={isReading}
        title="Signing electronically"
        onClose={() => setReading(false)}
      >
        {details.map(detail => (
          <AppText key={detail}>{detail}</AppText>
        ))}
        {documents.flatMap(({ id, title, snapshot }) => [
          <SectionHeading key={title} title={title} style={styles.heading} />,
          <AppText key={id}>{snapshot.statement}</AppText>,
        ])}
      </Sheet>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { marginVertical: -space.xs },
  box: { flex: 1 },
  heading: { paddingLeft: 0, paddingBottom: 0 },
});

export default ConsentCard;
