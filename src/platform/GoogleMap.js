import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {Marker, PROVIDER_GOOGLE} from 'react-native-maps';

const WORLD_REGION = {
  latitude: 25,
  longitude: -30,
  latitudeDelta: 100,
  longitudeDelta: 160,
};

const getCoordinate = ({latitude, longitude}) => ({latitude, longitude});

const GoogleMap = ({
  markers,
  ownPosition,
  selectedId,
  onSelect,
  isDark,
  colors,
}) => {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const {latitude, longitude} =
    markers.find(({id}) => id === selectedId) ?? ownPosition ?? {};

  useEffect(() => {
    if (isReady && latitude !== undefined) {
      mapRef.current.animateCamera({center: {latitude, longitude}});
    }
  }, [isReady, latitude, longitude]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={WORLD_REGION}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      style={StyleSheet.absoluteFill}>
      {markers.map(marker => (
        <Marker
          key={marker.id}
          coordinate={getCoordinate(marker)}
          title={marker.title}
          description={marker.description}
          pinColor={
            marker.id === selectedId
              ? colors.transmitFill
              : colors.networkFamilies.M17
          }
          onPress={() => onSelect(marker.id)}
        />
      ))}
      {ownPosition && (
        <Marker
          coordinate={ownPosition}
          title="You"
          pinColor={colors.accentFill}
        />
      )}
    </MapView>
  );
};

export default GoogleMap;
