import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useFocusEffect} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import CardList from '../../components/list/CardList';
import ListLayout from '../../components/list/ListLayout';
import LoadingList from '../../components/list/LoadingList';
import PermissionBanner from '../../components/PermissionBanner';
import Screen from '../../components/Screen';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useObservable} from '../../hooks/useObservable';
import {useOpenTab} from '../../hooks/useOpenTab';
import {Route} from '../../navigation/constants';
import {LoadStatus} from '../../services/constants';
import {formatTimeAgo} from '../../utils/formatTime';
import OutlineMap from './OutlineMap';
import StationRow from './StationRow';

function useOwnPosition() {
  const {permissions, location} = useServices();
  const isPermitted =
    useObservable(permissions.statuses).location === 'granted';
  const {data: position = null} = useQuery({
    queryKey: ['ownPosition'],
    queryFn: () => location.getPosition(),
    enabled: isPermitted,
  });
  return isPermitted ? position : null;
}

const MapScreen = () => {
  const {positions, MapComponent} = useServices();
  const {status, errorCode, stations} = useObservable(positions.state);
  const theme = useTheme();
  const openTab = useOpenTab();
  const ownPosition = useOwnPosition();
  const currentTime = useCurrentTime(20_000);
  const isShortWindow = useIsShortWindow();
  const [selectedId, setSelectedId] = useState(null);
  useFocusEffect(positions.watch);

  const StationMap = MapComponent ?? OutlineMap;
  const markers = stations.map(station => ({
    ...station,
    id: station.callsign,
    title: station.callsign,
    description: `Heard ${formatTimeAgo(station.heardAt, currentTime)}`,
  }));

  const renderList = () => {
    if (markers.length > 0) {
      return (
        <CardList
          items={markers}
          renderRow={marker => (
            <StationRow
              marker={marker}
              isSelected={marker.id === selectedId}
              onSelect={setSelectedId}
            />
          )}
        />
      );
    }
    return status === LoadStatus.LOADING ? (
      <LoadingList label="Loading positions" />
    ) : (
      <EmptyState
        title="No positions yet"
        message="M17 stations appear here when their radio sends its position.">
        <Button
          variant="secondary"
          label="Browse directory"
          onPress={() => openTab(Route.DIRECTORY)}
        />
      </EmptyState>
    );
  };

  return (
    <Screen title="M17 map">
      <ListLayout
        controls={
          <>
            <Card style={[styles.map, isShortWindow && styles.shortMap]}>
              <StationMap
                markers={markers}
                ownPosition={ownPosition}
                selectedId={selectedId}
                onSelect={setSelectedId}
                {...theme}
              />
            </Card>
            {errorCode && (
              <Banner
                icon="cloud-off-outline"
                message="Couldn’t get stations that others heard."
                action={{label: 'Retry', onPress: () => positions.refresh()}}
              />
            )}
            <PermissionBanner
              name="location"
              icon="crosshairs-gps"
              tone="accent"
              message="Show your own position? It never leaves this device."
            />
          </>
        }>
        {renderList()}
      </ListLayout>
    </Screen>
  );
};

const styles = StyleSheet.create({
  map: {height: 300, padding: 0, overflow: 'hidden'},
  shortMap: {height: 190},
});

export default MapScreen;
