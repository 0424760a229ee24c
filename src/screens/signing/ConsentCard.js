import { Fragment, useState } from 'react';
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
import { phrase } from '../../domain/documents/phrase';
import { space } from '../../theme';

const ConsentCard = ({ review, say, ...field }) => {
  const [isReading, setReading] = useState(false);
  const { statement, details } = review.consent;
  return (
    <Card>
      <Row style={styles.row}>
        <Checkbox label={say(statement)} style={styles.box} {...field} />
        <LinkButton
          label={say(phrase('sign.details'))}
          onPress={() => setReading(true)}
        />
      </Row>
      <Sheet
        visible={isReading}
        title={say(phrase('sign.electronically'))}
        onClose={() => setReading(false)}
      >
        {details.map(say).map(detail => (
          <AppText key={detail}>{detail}</AppText>
        ))}
        {review.statements.map(section => (
          <Fragment key={section.id}>
            <SectionHeading title={say(section.about)} style={styles.heading} />
            <AppText>{say(section.statement)}</AppText>
          </Fragment>
        ))}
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
