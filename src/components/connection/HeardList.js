import CardList from '../list/CardList';
import HeardRow from './HeardRow';

const getStationKey = entry => entry.stationKey;
const renderRow = entry => <HeardRow entry={entry} />;

const HeardList = ({entries}) => (
  <CardList items={entries} getKey={getStationKey} renderRow={renderRow} />
);

export default HeardList;
