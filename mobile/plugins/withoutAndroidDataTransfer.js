const { join } = require('node:path');
const {
  AndroidConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
  $: { domain, path: '.' },
}));
const RULES = {
  'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { exclude } },
};

/** Since Android 12, allowBackup="false" no longer stops a transfer to a new device. */
module.exports = (config) => {
  const withRules = withDangerousMod(config, [
    'android',
    async (android) => {
      const folder = join(android.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await XML.writeXMLAsync({ path: join(folder, 'data_extraction_rules.xml'), xml: RULES });
      return android;
    },
  ]);
  return withAndroidManifest(withRules, (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return android;
  });
};
