export default {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  showAll: 'Show all',
  noPositions: 'No positions to show yet',
  coordinates: '{{lat}}, {{lon}}',
  distance: '{{amount}} {{unit}}',
  scaleBar: 'Scale: {{distance}}',
  mergedAreas: '{{count}} areas',
  describe: {
    pin: 'Map with a pin at {{coordinates}}',
    track_one: 'Map of a track with {{count}} point',
    track_other: 'Map of a track with {{count}} points',
    areas_one: 'Map of {{count}} area',
    areas_other: 'Map of {{count}} areas',
    plan_one: 'Floor plan with {{count}} point',
    plan_other: 'Floor plan with {{count}} points',
  },
  legend: {
    rsrp: { title: 'RSRP, dBm', best: '≥ {{limit}}', worst: '< {{limit}}' },
    latency: { title: 'Latency, ms', best: '≤ {{limit}}', worst: '> {{limit}}' },
    between: '{{from}} to {{to}}',
    unknown: 'No reading',
  },
  streets: {
    show: 'Show street map',
    hide: 'Hide street map',
    title: 'Show street maps?',
    disclosure:
      'Street maps come from Mapbox, a third party. It will see your IP address, your phone’s model and system, an identifier for this installation, and the areas you look at, which show where you tested. Its usage tracking is switched off, and your measurements are not sent.',
    loadFailed: 'The street map could not be loaded, so the plain map is shown.',
    saveFailed: 'Your choice could not be saved. Try again.',
  },
};
