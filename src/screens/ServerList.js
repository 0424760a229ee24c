import { EmptyState, List, Loading } from '../components';
import { t } from '../domain/language';

// A list of what `useAsync` gives. `empty` holds an EmptyState's props.
const ServerList = ({ source, data = source.data, empty, ...list }) => {
  const { error, reload } = source;
  const withoutRows = error ? (
    <EmptyState
      icon="cloud-off-outline"
      title={
        error.code === 'offline' ? t('No connection') : t('That did not load')
      }
      message={error.message}
      action={{ label: t('Try again'), onPress: reload }}
    />
  ) : (
    <EmptyState {...empty} />
  );
  return (
    <List
      data={data ?? []}
      empty={data || error ? withoutRows : <Loading />}
      {...list}
    />
  );
};

export default ServerList;
