import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ConfirmDialog,
  PillFooter,
  Screen,
  SearchField,
  SectionHeading,
} from '../../components';
import { matchingLoads } from '../../domain/accounts/loads';
import { canUnlinkLoad, isAdmin } from '../../domain/roles';
import { fetchLoads, linkLoad } from '../../store/actions/loads';
import { useAsync } from '../../store/useAsync';
import { useDirectory, useUser, useWorkspace } from '../../store/workspace';
import { space } from '../../theme';
import ServerList from '../ServerList';
import withJob from '../withJob';
import LinkCard from './LinkCard';
import LoadRow from './LoadRow';

const MOST_WITHOUT_SEARCH = 6;

const NO_LOADS = {
  icon: 'truck-outline',
  title: 'No loads yet',
  message:
    'Loads come from your carrier’s load app, or from an admin’s import.',
};
const NO_MATCH = { icon: 'magnify', title: 'No load matches' };

const LinkLoadScreen = ({ navigation, job }) => {
  const workspace = useWorkspace();
  const directory = useDirectory();
  const user = useUser();
  const seesAll = isAdmin(user);
  const [isUnlinking, setUnlinking] = useState(false);
  const loads = useAsync(fetchLoads);
  const [query, setQuery] = useState('');
  const [chosenId, setChosenId] = useState(null);
  const shown = useMemo(
    () => loads.data && matchingLoads(loads.data, query),
    [loads.data, query],
  );
  const [link] = directory.where('loadLinks', 'shipmentId', job.shipment.id);

  const linkTo = async loadId => {
    await linkLoad(workspace, job.shipment.id, loadId);
    setChosenId(null);
  };

  const search = text => {
    setQuery(text);
    setChosenId(null);
  };

  return (
    <Screen
      title={`Link load · ${job.shipment.number}`}
      onBack={navigation.goBack}
      scroll={false}
      footer={
        <PillFooter
          secondary={
            link &&
            canUnlinkLoad(user, job.shipment) && {
              label: 'Unlink',
              onPress: () => setUnlinking(true),
            }
          }
          primary={{
            label: 'Link',
            disabled: chosenId === null,
            onPress: () => linkTo(chosenId),
          }}
        />
      }
    >
      <ServerList
        source={loads}
        data={shown}
        extraData={chosenId}
        keyExtractor={load => load.loadId}
        empty={query ? NO_MATCH : NO_LOADS}
        header={
          <View style={styles.header}>
            <LinkCard link={link} />
            {loads.data?.length > MOST_WITHOUT_SEARCH && (
              <SearchField
                label="Load number or city"
                value={query}
                onChange={search}
              />
            )}
            <SectionHeading title={seesAll ? 'All loads' : 'Your loads'} />
          </View>
        }
        renderItem={({ item: load }) => (
          <LoadRow
            load={load}
            driverName={
              seesAll && directory.get('crew', load.driverUserId)?.name
            }
            selected={load.loadId === chosenId}
            onPress={() => setChosenId(load.loadId)}
          />
        )}
      />
      <ConfirmDialog
        danger
        visible={isUnlinking}
        title={`Unlink load ${job.shipment.loadNumber}?`}
        message="The load app will no longer show this shipment on the load."
        confirmLabel="Yes, unlink"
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
