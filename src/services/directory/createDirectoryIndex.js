import {createSearchKey} from '../../utils/search';
import {DirectorySort} from '../constants';
import {createRowFilter} from './createRowFilter';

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

    search({query = '', sort = DirectorySort.NAME} = {}) {
      filtersBySort[sort] ??= createRowFilter(getSortedRows(sort));
      return filtersBySort[sort](query);
    },
  };
}
