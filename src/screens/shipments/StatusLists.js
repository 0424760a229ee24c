import { memo, useState } from 'react';
import { TabStrip } from '../../components';
import { t } from '../../domain/language';
import { statuses } from '../../domain/orders/statuses';
import { useShipmentList, useShipmentSearch } from '../../store/shipmentSearch';
import { useDirectory } from '../../store/workspace';
import { statusLooks } from '../../theme';
import OlderComing from './OlderComing';
import OwnShipments from './OwnShipments';
import SearchResults from './SearchResults';

const statusTabs = counts =>
  ['all', ...statuses].map(value => ({
    value,
    label: value === 'all' ? t('All') : t(statusLooks[value].label),
    count: counts[value],
  }));

const StatusLists = ({ query, filtering, onOpen }) => {
  const { filters, defaults, onChange: onFilters } = filtering;
  const directory = useDirectory();
  const [status, setStatus] = useState('all');
  const list = useShipmentList(status, filters);
  const search = useShipmentSearch(query, status, filters);

  const isFiltered =
    status !== 'all' ||
    filters.source !== 'any' ||
    filters.when !== 'any' ||
    (Boolean(search) && !filters.everyone);
  const clearFilters = () => {
    setStatus('all');
    onFilters(search ? defaults : { ...defaults, everyone: filters.everyone });
  };

  return (
    <>
      <TabStrip
        label={t('Status')}
        options={statusTabs((search ?? list).counts)}
        value={status}
        onChange={setStatus}
      />
      <OlderComing />
      {search ? (
        <SearchResults
          query={query}
          search={search}
          onOpen={onOpen}
          onClearFilters={isFiltered ? clearFilters : undefined}
        />
      ) : (
        <OwnShipments
          shipments={list.shipments}
          view={list.view}
          onEndReached={list.showMore}
          onOpen={onOpen}
          onClearFilters={isFiltered ? clearFilters : undefined}
          onShowEveryone={
            !filters.everyone && directory.count('shipments') > 0
              ? () => onFilters({ ...filters, everyone: true })
              : undefined
          }
        />
      )}
    </>
  );
};

export default memo(StatusLists);
