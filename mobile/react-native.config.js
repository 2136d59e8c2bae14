// Without a token no street map can be shown, so Mapbox's native code is left out of the app.
const unlinked = { '@rnmapbox/maps': { platforms: { android: null, ios: null } } };

module.exports = { dependencies: process.env.GAUGELARK_MAPBOX_TOKEN?.trim() ? {} : unlinked };
