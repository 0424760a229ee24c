import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ConfirmDialog,
  hideError,
  PillFooter,
  Screen,
  SearchField,
  SectionHeading,
} from '../../components';
import { matchingLoads } from '../../domain/accounts/loads';
import { t } from '../../domain/language';
import { canUnlinkLoad, isAdmin } from '../../domain/roles';
import { fetchLoads, linkLoad } from '../../store/actions/loads';
import { selectLastSyncedAt } from '../../store/selectors';
import { useAsync } from '../../store/useAsync';
import {
  useDirectory,
  useSelected,
  useUser,
  useWorkspace,
} from '../../store/workspace';
import { space } from '../../theme';
import ServerList from '../ServerList';
import withJob from '../withJob';
import LinkCard from './LinkCard';
import LoadRow from './LoadRow';

const MOST_WITHOUT_SEARCH = 6;

const describeEmptyList = query =>
  query
    ? { icon: 'magnify', title: t('No load matches') }
    : {
        icon: 'truck-outline',
        title: t('No loads yet'),
        message: t(
          'Loads come from your carrier’s load app, or from an admin’s import.',
        ),
      };

const LinkLoadScreen = ({ navigation, job }) => {
  const workspace = useWorkspace();
  const directory = useDirectory();
  const user = useUser();
  const seesAll = isAdmin(user);
  const [isUnlinking, setUnlinking] = useState(false);
  const refreshOn = useSelected(selectLastSyncedAt);
  const [link] = directory.where('loadLinks', 'shipmentId', job.shipment.id);
  // Once the link is stale so is the list, which is then not shown until renewed.
  const loads = useAsync(fetchLoads, [link?.state === 'stale'], { refreshOn });
  const [query, setQuery] = useState('');
  // As it was when tapped, so that a change since then is not linked unseen.
  const [chosen, setChosen] = useState(null);
  const shown = useMemo(
    () => loads.data && matchingLoads(loads.data, query),
    [loads.data, query],
  );

  const linkTo = async load => {
    try {
      await linkLoad(workspace, job.shipment.id, load);
    } catch (error) {
      // The load has changed or gone, so it must be chosen again.
      if (error.status >= 400 && error.status < 500) {
        setChosen(null);
        loads.reload();
      }
      throw error;
    }
    hideError();
    setChosen(null);
  };

  const search = text => {
    setQuery(text);
    setChosen(null);
  };

  return (
    <Screen
      title={t('Link load · {number}', { number: job.shipment.number })}
      onBack={navigation.goBack}
      scroll={false}
      footer={
        <PillFooter
          secondary={
            link &&
            canUnlinkLoad(user, job.shipment) && {
              label: t('Unlink'),
              onPress: () => setUnlinking(true),
            }
          }
          primary={{
            label: t('Link'),
            disabled: chosen === null,
            onPress: () => linkTo(chosen),
          }}
        />
      }
    >
      <ServerList
        source={loads}
        data={shown}
        extraData={chosen}
        keyExtractor={load => load.loadId}
        empty={describeEmptyList(query)}
        header={
          <View style={styles.header}>
            <LinkCard link={link} />
            {loads.data?.length > MOST_WITHOUT_SEARCH && (
              <SearchField
                label={t('Load number or city')}
                value={query}
                onChange={search}
              />
            )}
            <SectionHeading
              title={seesAll ? t('All loads') : t('Your loads')}
            />
          </View>
        }
        renderItem={({ item: load }) => (
          <LoadRow
            load={load}
            driverName={
              seesAll && directory.get('crew', load.driverUserId)?.name
            }
            selected={load.loadId === chosen?.loadId}
            onPress={() => setChosen(load)}
          />
        )}
      />
      <ConfirmDialog
        danger
        visible={isUnlinking}
        title={t('Unlink load {loadNumber}?', {
          loadNumber: job.shipment.loadNumber,
        })}
        message={t(
          'The load app will no longer show this shipment on the load.',
        )}
        confirmLabel={t('Yes, unlink')}
        onConfirm={() => linkTo(null)}
        onClose={() => setUnlinking(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: space.sm },
});

export default withJob(LinkLoadScreen);
