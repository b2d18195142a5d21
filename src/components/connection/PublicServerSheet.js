import {useState} from 'react';
import {useDirectoryList} from '../../hooks/useDirectoryList';
import {getErrorMessage} from '../../messages/errorMessages';
import {DirectorySort, LoadStatus} from '../../services/constants';
import {formatInteger} from '../../utils/formatText';
import Banner from '../Banner';
import LinkRow from '../list/LinkRow';
import ListGroup from '../list/ListGroup';
import SkeletonRows from '../list/SkeletonRows';
import SearchField from '../SearchField';
import SecondaryText from '../SecondaryText';
import Sheet from '../Sheet';

const MAX_VISIBLE_ROW_COUNT = 50;

/** Picks a server from the directory list `directoryId`. */
const PublicServerSheet = ({
  title,
  directoryId,
  onSelect,
  onClose,
  children,
}) => {
  const [query, setQuery] = useState('');
  const {list, rows, refresh} = useDirectoryList(directoryId, {
    query,
    sort: DirectorySort.NAME,
  });
  const hiddenCount = rows.length - MAX_VISIBLE_ROW_COUNT;

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <SearchField
        label="Search servers"
        placeholder="Name or country"
        value={query}
        onChange={setQuery}
      />
      {list.status === LoadStatus.LOADING && (
        <SkeletonRows label="Loading servers" rowCount={3} />
      )}
      {list.status === LoadStatus.ERROR && (
        <Banner
          tone="error"
          message={getErrorMessage({code: list.errorCode})}
          action={{label: 'Retry', onPress: refresh}}
        />
      )}
      {list.status === LoadStatus.READY && rows.length === 0 && (
        <SecondaryText isCentered>
          No server matches. Try fewer letters.
        </SecondaryText>
      )}
      <ListGroup>
        {rows.slice(0, MAX_VISIBLE_ROW_COUNT).map(row => (
          <LinkRow
            key={row.targetId}
            label={row.name}
            description={row.host}
            onPress={() => onSelect(row)}
          />
        ))}
      </ListGroup>
      {hiddenCount > 0 && (
        <SecondaryText
          isCentered>{`Search to see ${formatInteger(hiddenCount)} more.`}</SecondaryText>
      )}
    </Sheet>
  );
};

export default PublicServerSheet;
