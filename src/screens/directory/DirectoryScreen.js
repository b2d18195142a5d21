import {useState} from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ChoiceSheet from '../../components/ChoiceSheet';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListLayout from '../../components/list/ListLayout';
import LoadingList from '../../components/list/LoadingList';
import LoadFailure from '../../components/LoadFailure';
import NetworkSelector from '../../components/NetworkSelector';
import NoResults from '../../components/NoResults';
import SearchField from '../../components/SearchField';
import {useProfile} from '../../hooks/useAccount';
import {useDirectoryList} from '../../hooks/useDirectoryList';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useDeviceSettings} from '../../hooks/useSettings';
import {Route} from '../../navigation/constants';
import {getNetwork, NETWORKS} from '../../radio/networks';
import {DirectorySort, LoadStatus} from '../../services/constants';
import {capitalizeText} from '../../utils/formatText';
import DirectoryRows from './DirectoryRows';
import ListSummary from './ListSummary';

const SORT_OPTIONS = [
  {
    value: DirectorySort.NAME,
    label: 'Name',
    icon: 'sort-alphabetical-ascending',
  },
  {value: DirectorySort.ID, label: 'ID', icon: 'sort-numeric-ascending'},
  {
    value: DirectorySort.ACTIVITY,
    label: 'Active users',
    icon: 'account-group-outline',
  },
];

/** The network shown last on this device, or else the first that the user can join. */
function useSelectedNetwork() {
  const {callsign} = useProfile();
  const [{directoryNetworkId}, updateDeviceSettings] = useDeviceSettings();
  const network =
    getNetwork(directoryNetworkId) ??
    NETWORKS.find(({allowsListener}) => callsign || allowsListener);
  return [
    network,
    networkId => updateDeviceSettings({directoryNetworkId: networkId}),
  ];
}

const DirectoryScreen = ({navigation}) => {
  const [network, selectNetwork] = useSelectedNetwork();
  const [query, setQuery] = useState('');
  const [requestedSort, setRequestedSort] = useState(DirectorySort.ACTIVITY);
  const {list, rows, sort, isOnline, refresh} = useDirectoryList(network.id, {
    query,
    sort: requestedSort,
  });
  const sortSheet = useDisclosure();

  const isShowingCache =
    list.status === LoadStatus.READY &&
    !network.listsSavedServers &&
    (!isOnline || list.errorCode !== null);
  const entryAction = network.listsSavedServers
    ? {
        label: 'Add a server',
        onPress: () =>
          navigation.navigate(Route.SERVER_FORM, {networkId: network.id}),
      }
    : {
        label: `Enter a ${network.targetNoun}`,
        onPress: () =>
          navigation.navigate(Route.ENTER_TARGET, {
            networkId: network.id,
            query,
          }),
      };

  const renderContent = () => {
    if (list.status === LoadStatus.LOADING) {
      return <LoadingList label={`Loading the ${network.label} directory`} />;
    }
    if (list.status === LoadStatus.ERROR) {
      return (
        <LoadFailure
          title={`Couldn’t load ${network.label}`}
          errorCode={list.errorCode}
          isRetrying={list.isRefreshing}
          onRetry={refresh}
        />
      );
    }
    if (list.rowCount === 0) {
      return (
        <EmptyState
          icon="server-network"
          title="No servers yet"
          message="Save your own node, or one whose owner gave you a login.">
          <Button {...entryAction} />
        </EmptyState>
      );
    }
    if (rows.length === 0) {
      return <NoResults query={query} action={entryAction} />;
    }
    return (
      <DirectoryRows
        rows={rows}
        list={list}
        scrollResetKey={[network.id, sort, query].join()}
        onRefresh={refresh}
      />
    );
  };

  return (
    <ListLayout
      controls={
        <>
          <NetworkSelector
            isScrollable
            networkId={network.id}
            onChange={selectNetwork}
          />
          <SearchField
            label="Search the directory"
            placeholder={`${capitalizeText(network.targetNoun)} or place`}
            value={query}
            onChange={setQuery}>
            <IconButton
              variant="outlined"
              icon="sort"
              label="Sort"
              onPress={sortSheet.open}
            />
            <IconButton
              variant="outlined"
              icon="star-outline"
              label="Favorites"
              onPress={() => navigation.navigate(Route.FAVORITES)}
            />
          </SearchField>
          {isShowingCache && (
            <Banner
              icon="cloud-off-outline"
              message={`${isOnline ? 'Couldn’t update.' : 'You’re offline.'} Showing the saved list.`}
              action={isOnline && {label: 'Retry', onPress: refresh}}
            />
          )}
          <ListSummary
            network={network}
            list={list}
            matchCount={rows.length}
            action={entryAction}
            onRefresh={refresh}
          />
        </>
      }>
      {renderContent()}
      {sortSheet.isOpen && (
        <ChoiceSheet
          title="Sort by"
          options={SORT_OPTIONS.filter(
            ({value}) => value !== DirectorySort.ACTIVITY || list.hasActivity,
          )}
          value={sort}
          onChange={setRequestedSort}
          onClose={sortSheet.close}
        />
      )}
    </ListLayout>
  );
};

export default DirectoryScreen;
