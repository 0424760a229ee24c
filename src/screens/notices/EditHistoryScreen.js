import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  EmptyState,
  LinkButton,
  List,
  Row,
  Screen,
} from '../../components';
import { t } from '../../domain/language';
import { listEditHistory } from '../../domain/notices/editHistory';
import { saveOfferedEdits } from '../../store/actions/notices';
import { useWorkspace } from '../../store/workspace';
import { colors, space } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import withJob from '../withJob';

const Version = ({ version, onUse }) => {
  const { text, author, at, isCurrent, wasUnseen, edits } = version;
  return (
    <Row style={styles.version}>
      <View style={styles.words}>
        <AppText selectable variant={isCurrent ? 'strong' : undefined}>
          {text || t('(blank)')}
        </AppText>
        <AppText variant="label">{`${author} · ${formatDateTime(at)}`}</AppText>
        {wasUnseen && (
          <AppText variant="label">
            {t('Replaced by someone who had not seen it')}
          </AppText>
        )}
      </View>
      {isCurrent && <AppText variant="label">{t('Current')}</AppText>}
      {edits && (
        <LinkButton label={t('Use this')} onPress={() => onUse(edits)} />
      )}
    </Row>
  );
};

// Every value that an order's or an item's fields have had.
const EditHistoryScreen = ({ navigation, route, job }) => {
  const workspace = useWorkspace();
  const { shipmentId, itemId } = route.params;
  const subject = job.contents.get('items', itemId)?.tagLabel;

  return (
    <Screen
      title={t('Earlier values · {subject}', {
        subject: subject ?? job.shipment.number,
      })}
      onBack={navigation.goBack}
      scroll={false}
    >
      <List
        spaced
        data={listEditHistory(job, itemId)}
        keyExtractor={field => field.key}
        empty={
          <EmptyState
            icon="history"
            title={t('Nothing has been changed')}
            message={t(
              'When someone changes a value, the earlier one is kept here.',
            )}
          />
        }
        renderItem={({ item: { label, versions } }) => (
          <Card title={label}>
            {versions.map(version => (
              <Version
                key={version.key}
                version={version}
                onUse={edits => saveOfferedEdits(workspace, shipmentId, edits)}
              />
            ))}
          </Card>
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  version: {
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  words: { flex: 1 },
});

export default withJob(EditHistoryScreen);
