import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Dropdown,
  EmptyState,
  List,
  ListRow,
  Loading,
  Notice,
  Screen,
  StatusChip,
} from '../../components';
import { t } from '../../domain/language';
import { attentionReasons } from '../../domain/office/attention';
import { space } from '../../theme';
import { shipmentTitle } from '../shipment/shipmentTitle';
import { findCause } from './attentionCauses';

const PAGE = 100;

const listKinds = ({ all, byReason }) => [
  { value: 'all', label: t('Everything ({count})', { count: all.length }) },
  ...Object.entries(byReason)
    .filter(([, rows]) => rows.length > 0)
    .map(([value, rows]) => ({
      value,
      label: `${t(attentionReasons[value].label)} (${rows.length})`,
    })),
];

const AttentionList = ({ attention, onBack }) => {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState('all');
  const [limit, setLimit] = useState(PAGE);
  const { all, byReason, isChecking, error, reload } = attention;
  const kind = byReason[chosen]?.length > 0 ? chosen : 'all';
  const rows = byReason[kind] ?? all;

  const header = (
    <View style={styles.header}>
      {error && (
        <Notice
          tone="warning"
          message={t(
            'Without the server, this list lacks unsigned changes, uploads and silent crew.',
          )}
          action={{ label: t('Try again'), onPress: reload }}
        />
      )}
      {all.length > 0 && (
        <Dropdown
          label={t('Show')}
          options={listKinds(attention)}
          value={kind}
          onChange={setChosen}
        />
      )}
      {isChecking && <Loading label={t('Checking signed jobs…')} />}
    </View>
  );

  return (
    <Screen title={t('Needs attention')} scroll={false} onBack={onBack}>
      <List
        header={header}
        data={rows.slice(0, limit)}
        onEndReached={() => rows.length > limit && setLimit(limit + PAGE)}
        renderItem={({ item: row }) => (
          <ListRow
            title={shipmentTitle(row.shipment)}
            subtitle={row.message}
            chip={
              <StatusChip
                label={t(attentionReasons[row.reason].label)}
                tone={attentionReasons[row.reason].tone}
              />
            }
            onPress={() => navigation.navigate(...findCause(row))}
          />
        )}
        empty={
          isChecking || error ? null : (
            <EmptyState
              icon="check-circle-outline"
              title={t('Nothing needs attention')}
              message={t(
                'Losses, new damage and paperwork that is not settled will show here.',
              )}
            />
          )
        }
        footer={
          all.length > 0 ? (
            <AppText variant="label" style={styles.footer}>
              {t(
                'A row goes when its cause does, or when you close its shipment.',
              )}
            </AppText>
          ) : null
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingBottom: space.sm },
  footer: { paddingTop: space.md },
});

export default AttentionList;
