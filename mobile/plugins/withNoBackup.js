const { withAndroidSources, withApplicationAttributes } = require('./androidResources');

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUDE_ALL = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join(
  '\n',
);

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup: false` still lets a new phone copy the app's data. This does not. */
module.exports = function withNoBackup(config) {
  return withApplicationAttributes(
    withAndroidSources(config, { 'main/res/xml/no_data_extraction.xml': RULES }),
    {
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/no_data_extraction',
    },
  );
};
