import {forEachBatch} from '../../utils/forEachBatch';
import {createSearchKey, getSearchTerms} from '../../utils/search';
import {splitIntoBatches} from '../../utils/splitIntoBatches';
import {DirectorySort} from '../constants';
import {createRowFilter} from './createRowFilter';

const ROWS_PER_FILTER = 2000;

const hasActiveCount = row => row.activeCount !== undefined;

function orderByActivity(rows) {
  return rows
    .filter(hasActiveCount)
    .sort(
      (first, second) =>
        second.activeCount - first.activeCount || first.idRank - second.idRank,
    )
    .concat(rows.filter(row => !hasActiveCount(row)));
}

/**
 * A searchable list of `rowCount` rows. They are added in name order and carry
 * their `idRank`, so the device never sorts a whole list.
 */
export function createDirectoryIndex(rowCount) {
  const rowsByName = [];
  const rowsById = new Array(rowCount).fill(null);
  const filtersBySort = {};
  let hasActivity = false;

  function getSortedRows(sort) {
    if (sort === DirectorySort.ACTIVITY && hasActivity) {
      return orderByActivity(rowsByName);
    }
    return sort === DirectorySort.ID ? rowsById : rowsByName;
  }

  return {
    /** Takes ownership of `row`. All rows are added before the first search. */
    addRow(row) {
      row.searchKey = createSearchKey([
        row.targetId,
        row.name,
        row.description,
      ]);
      rowsByName.push(row);
      rowsById[row.idRank] = row;
      hasActivity ||= hasActiveCount(row);
    },

    hasActivity: () => hasActivity,

    /** Does in slices what the first search in each order would do in one step. */
    async prepareSearch(scheduler) {
      for (const sort of [DirectorySort.NAME, DirectorySort.ID]) {
        const filters = [];
        await forEachBatch(
          getSortedRows(sort),
          {batchSize: ROWS_PER_FILTER, scheduler},
          rows => filters.push(createRowFilter(rows)),
        );
        filtersBySort[sort] = filters;
      }
    },

    search({query = '', sort = DirectorySort.NAME} = {}) {
      const terms = getSearchTerms(query);
      if (terms.length === 0) {
        return getSortedRows(sort);
      }
      filtersBySort[sort] ??= splitIntoBatches(
        getSortedRows(sort),
        ROWS_PER_FILTER,
      ).map(createRowFilter);
      return [].concat(
        ...filtersBySort[sort].map(filterRows => filterRows(terms)),
      );
    },
  };
}
