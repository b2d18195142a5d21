import {darkColors} from '../../../src/theme/colors';
import {startPhone} from './native/startPhone';

const STATION = {
  id: 'G0XYZ',
  title: 'G0XYZ',
  description: 'Heard 2 min ago',
  latitude: 51.5,
  longitude: -0.1,
};

startPhone('android');
const {fireEvent, render} = require('@testing-library/react-native');
const GoogleMap = require('../../../src/platform/GoogleMap').default;

function renderMarkers(props) {
  const {root} = render(
    <GoogleMap
      markers={[STATION]}
      ownPosition={null}
      colors={darkColors}
      isDark
      {...props}
    />,
  );
  fireEvent(root, 'mapReady', {nativeEvent: {}});
  return root.findAllByType('RNMapsMarker');
}

test('a station has a marker with its last-heard time', () => {
  expect(renderMarkers().map(marker => marker.props)).toMatchObject([
    {
      title: 'G0XYZ',
      description: 'Heard 2 min ago',
      coordinate: {latitude: 51.5, longitude: -0.1},
    },
  ]);
});

test('the own position adds a marker', () => {
  const markers = renderMarkers({ownPosition: {latitude: 45, longitude: -93}});

  expect(markers.map(marker => marker.props.title)).toEqual(['G0XYZ', 'You']);
});

test('pressing a marker selects its station', () => {
  const onSelect = jest.fn();
  const [marker] = renderMarkers({onSelect});

  fireEvent.press(marker, {nativeEvent: {}, stopPropagation: jest.fn()});

  expect(onSelect).toHaveBeenCalledWith('G0XYZ');
});
