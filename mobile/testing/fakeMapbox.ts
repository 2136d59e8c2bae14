/** Stands in for @rnmapbox/maps: each component is a host element of the same name. */
const components = [
  'MapView',
  'Camera',
  'ShapeSource',
  'LineLayer',
  'CircleLayer',
  'SymbolLayer',
  'ImageSource',
  'RasterLayer',
];

const mapbox = {
  ...Object.fromEntries(components.map((name) => [name, name])),
  StyleURL: { Street: 'street', Light: 'light' },
  setAccessToken: jest.fn(async () => null),
  setTelemetryEnabled: jest.fn(),
};

module.exports = { __esModule: true, default: mapbox, ...mapbox };
