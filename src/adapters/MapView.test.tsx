import { fireEvent, render, screen } from '@testing-library/react-native';

import { MapView } from './MapView';

// The library's components are native views, which Jest cannot load.
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMap',
  Marker: 'NativeMarker',
  Circle: 'NativeCircle',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('@expo/vector-icons/MaterialIcons', () => 'Glyph');

const MARKER = { id: 'a', label: 'Marker: Kaze', icon: 'set-meal', isSaved: false, lat: 1, lng: 2 };

function renderMap(onSelectMarker = jest.fn()) {
  render(
    <MapView
      center={{ lat: 60, lng: 10 }}
      radiusM={1000}
      markers={[MARKER]}
      onSelectMarker={onSelectMarker}
    />,
  );
}

test('uses Google tiles', () => {
  renderMap();

  expect(screen.root).toHaveProp('provider', 'google');
});

test('shows the whole radius, with twice the longitude span at latitude 60', () => {
  renderMap();

  expect(screen.root.props.region).toEqual({
    latitude: 60,
    longitude: 10,
    latitudeDelta: expect.closeTo(0.0207, 4),
    longitudeDelta: expect.closeTo(0.0414, 4),
  });
});

test('reports the id of a pressed marker', () => {
  const onSelectMarker = jest.fn();
  renderMap(onSelectMarker);

  fireEvent.press(screen.getByLabelText('Marker: Kaze'));

  expect(onSelectMarker).toHaveBeenCalledWith('a');
});

test('stops redrawing a marker once it has a layout', () => {
  renderMap();
  const marker = screen.getByLabelText('Marker: Kaze');

  fireEvent(marker.children[0], 'layout');

  expect(marker).toHaveProp('tracksViewChanges', false);
});
