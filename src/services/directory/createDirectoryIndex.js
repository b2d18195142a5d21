import {createSearchKey, filterByQuery} from '../../utils/search';
import {compareBy} from '../compareBy';
import {DirectorySort} from '../constants';

/**
 * A searchable list of `rowCount` rows. They are added in name order and carry
 * their `idRank`, so the device never sorts a whole list.
 */
export function createDirectoryIndex(rowCount) {
  const rowsByName = [];
  const rowsById = new Array(rowCount).fill(null);
  const activeRows = [];
  let rowsByActivity = null;

  function getSortedRows(sort) {
    if (sort === DirectorySort.ACTIVITY && activeRows.length > 0) {
      rowsByActivity ??= activeRows
        .sort(
          compareBy(
            row => -row.activeCount,
            row => row.idRank,
          ),
        )
        .concat(rowsByName.filter(row => row.activeCount === undefined));
      return rowsByActivity;
    }
    return sort === DirectorySort.ID ? rowsById : rowsByName;
  }

  return {
    /** Takes ownership of `row`. */
    addRow(row) {
      row.searchKey = createSearchKey([
        row.targetId,
        row.name,
        row.description,
      ]);
      rowsByName.push(row);
      rowsById[row.idRank] = row;
      if (row.activeCount !== undefined) {
        activeRows.push(row);
      }
    },
    hasActivity: () => activeRows.length > 0,
    search: ({query = '', sort} = {}) =>
      filterByQuery(getSortedRows(sort), query),
  };
}
