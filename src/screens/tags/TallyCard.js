import { StyleSheet } from 'react-native';
import { AppText, Card, LabelValue, Row, TagSticker } from '../../components';
import { phrase } from '../../domain/documents/phrase';
import { sayInAppLanguage } from '../../domain/documents/speaker';
import { t } from '../../domain/language';
import { runLabel } from '../../domain/tags/labels';
import { rollName } from '../../domain/tags/rolls';

const TallyCard = ({ tally }) => {
  const { roll, firstNo, used, voided, unaccountedCount } = tally;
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
      <Row top wrap spread>
        <LabelValue label={t('Used')} value={used} grow={0} />
        <LabelValue
          label={sayInAppLanguage(phrase('voidTags'))}
          value={voided}
          grow={0}
        />
        <LabelValue
          label={t('Unaccounted')}
          value={unaccountedCount}
          grow={0}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  name: { flexGrow: 1 },
});

export default TallyCard;
