const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** Writes files, keyed by their path under `android/app/src`, into the generated project. */
function withAndroidSources(config, files) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const [name, text] of Object.entries(files)) {
        const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', name);
        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(file, text);
      }
      return mod;
    },
  ]);
}

/** Sets attributes on the manifest's `<application>`. */
function withApplicationAttributes(config, attributes) {
  return withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, attributes);
    return mod;
  });
}

module.exports = { withAndroidSources, withApplicationAttributes };
