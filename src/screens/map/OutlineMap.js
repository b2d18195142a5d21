import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Text} from 'react-native-svg';
import {fonts} from '../../theme/typography';
import {formatCount} from '../../utils/formatText';
import {fitView, getLandPath, projectPosition} from './worldOutline';

const MAX_LABELED_MARKER_COUNT = 12;

/** Drawn in screen points: `scale` is map units per point. */
const Marker = ({position, label, color, labelColor, scale}) => (
  <G
    transform={`translate(${projectPosition(position).join(' ')}) scale(${scale})`}>
    <Circle r={10} fill={color} opacity={0.25} />
    <Circle r={4.5} fill={color} />
    {label && (
      <Text
        y={-13}
        textAnchor="middle"
        fontFamily={fonts.monoBold}
        fontSize={11}
        fill={labelColor}>
        {label}
      </Text>
    )}
  </G>
);

/** The map for devices without Google Maps. It zooms to the selected marker, or to all. */
const OutlineMap = ({markers, ownPosition, selectedId, colors}) => {
  const [size, setSize] = useState(null);
  const selectedMarker = markers.find(({id}) => id === selectedId);

  const renderMap = () => {
    const positions = selectedMarker
      ? [selectedMarker]
      : [...markers, ownPosition].filter(Boolean);
    const view = fitView(positions, size.width / size.height);
    const markerProps = {
      scale: view.width / size.width,
      labelColor: colors.text,
    };

    return (
      <Svg
        width={size.width}
        height={size.height}
        viewBox={`${view.x} ${view.y} ${view.width} ${view.height}`}>
        <Path d={getLandPath()} fill={colors.border} />
        {ownPosition && (
          <Marker
            position={ownPosition}
            label="You"
            color={colors.accent}
            {...markerProps}
          />
        )}
        {markers.map((marker, index) => (
          <Marker
            key={marker.id}
            position={marker}
            label={
              (index < MAX_LABELED_MARKER_COUNT || marker === selectedMarker) &&
              marker.title
            }
            color={colors.receive}
            {...markerProps}
          />
        ))}
      </Svg>
    );
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`Map of ${formatCount(markers.length, 'station')}${ownPosition ? ' and your position' : ''}`}
      style={StyleSheet.absoluteFill}
      onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}>
      {size?.height > 0 && renderMap()}
    </View>
  );
};

export default OutlineMap;
