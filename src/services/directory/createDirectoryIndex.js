import {createQueryFilter, createSearchKey} from '../../utils/search';
import {DirectorySort} from '../constants';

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
  // Rows lie in memory in name order, which makes that order the fastest to search.
  const filterRows = createQueryFilter(rowsByName);
  let hasActivity = false;

  function orderById(rows) {
    const isMatch = new Uint8Array(rowCount);
    for (let index = 0; index < rows.length; index++) {
      isMatch[rows[index].idRank] = 1;
    }
    const orderedRows = [];
    for (let idRank = 0; orderedRows.length < rows.length; idRank++) {
      if (isMatch[idRank] !== 0) {
        orderedRows.push(rowsById[idRank]);
      }
    }
    return orderedRows;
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

    search({query = '', sort} = {}) {
      const rows = filterRows(query);
      if (sort === DirectorySort.ID) {
        return rows.length === rowCount ? rowsById : orderById(rows);
      }
      return sort === DirectorySort.ACTIVITY && hasActivity
        ? orderByActivity(rows)
        : rows;
    },
  };
}
