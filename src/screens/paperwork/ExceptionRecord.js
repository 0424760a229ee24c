import { StyleSheet, View } from 'react-native';
import { AppText, Card, LabelValue, Row, StatusChip } from '../../components';
import { asItemName } from '../../domain/documents/phrase';
import { sayInAppLanguage } from '../../domain/documents/speaker';
import { english, t } from '../../domain/language';
import { space } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import PhotoStrip from '../damage/PhotoStrip';
import ItemTag from '../signing/ItemTag';

const KINDS = {
  added: { label: english('Added'), tone: 'info' },
  edited: { label: english('Edited'), tone: 'warning' },
  removed: { label: english('Removed'), tone: 'error' },
};

// How one item differs from what was signed: before, after, who and when.
const ExceptionRecord = ({ job, record }) => (
  <Card>
    <Row>
      <ItemTag job={job} itemId={record.itemId} tag={record.tag} />
      <AppText variant="strong" style={styles.name}>
        {sayInAppLanguage(asItemName(record.name))}
      </AppText>
      <StatusChip {...KINDS[record.kind]} label={t(KINDS[record.kind].label)} />
    </Row>
    {record.differences.map(({ label, before, after, by, at, photos }, no) => (
      <View key={no} style={styles.difference}>
        <Row top>
          <LabelValue
            label={t('{field} as signed', { field: label })}
            value={before}
          />
          <LabelValue label={t('Now')} value={after} />
        </Row>
        {photos && <PhotoStrip photos={photos} />}
        <AppText variant="label">
          {by} · {formatDateTime(at)}
        </AppText>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  name: { flex: 1 },
  difference: { gap: space.xs },
});

export default ExceptionRecord;
