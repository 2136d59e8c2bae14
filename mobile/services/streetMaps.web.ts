import type * as Phone from './streetMaps';

export const hasStreetMaps: typeof Phone.hasStreetMaps = () => false;

export const loadStreetMaps: typeof Phone.loadStreetMaps = () =>
  Promise.reject(new Error('The web app has no street maps'));
