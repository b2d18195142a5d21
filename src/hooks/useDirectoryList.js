import {useEffect, useMemo} from 'react';
import {useServices} from '../context/ServicesContext';
import {DirectorySort} from '../services/constants';
import {useObservable} from './useObservable';

/** Loads one directory list, and returns its rows for `query` in the `sort` that it supports. */
export function useDirectoryList(directoryId, {query, sort: requestedSort}) {
  const {directory, connectivity} = useServices();
  const {isOnline} = useObservable(connectivity);
  const list = useObservable(directory.getList(directoryId));
  const sort =
    requestedSort === DirectorySort.ACTIVITY && !list.hasActivity
      ? DirectorySort.ID
      : requestedSort;
  const rows = useMemo(() => list.search({query, sort}), [list, query, sort]);

  // Loads again when the device comes back online.
  useEffect(() => {
    directory.load(directoryId);
  }, [directory, directoryId, isOnline]);

  return {
    list,
    rows,
    sort,
    isOnline,
    refresh: () => directory.refresh(directoryId),
  };
}
