import type * as Phone from './routeTracking';

/** expo-location's web watch mixes its own ids up with the browser's, and then reports nothing. */
export const startTracking: typeof Phone.startTracking = async (onFix) => {
  const watch = navigator.geolocation.watchPosition(
    ({ coords, timestamp: atMs }) =>
      onFix({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy, atMs }),
    null,
    { enableHighAccuracy: true },
  );
  return { screenOnly: 'browser', stop: async () => navigator.geolocation.clearWatch(watch) };
};

export const askForBackground: typeof Phone.askForBackground = async () => {};
