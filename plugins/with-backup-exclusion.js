const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  XML,
} = require('expo/config-plugins');
const path = require('node:path');

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const LAUNCH_RETURN_STATEMENT = /return super\.application\(\w+, didFinishLaunchingWithOptions:/;
const EXCLUDE_DOCUMENTS_SWIFT = `    do {
      var documentsUrl = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents: %@", error.localizedDescription)
    }`;

/**
 * Keeps the database and the photos out of the system's automatic backups.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withBackupExclusion(config) {
  return withPlugins(config, [withBackupAttributes, withExtractionRules, withExcludedDocuments]);
};

/**
 * From Android 12, `allowBackup` does not stop a device-to-device transfer: only the rules do.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withBackupAttributes(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withExtractionRules(config) {
  const exclusions = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, `app/src/main/res/xml/${RULES_RESOURCE_NAME}.xml`),
        xml: {
          'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions },
        },
      });
      return modConfig;
    },
  ]);
}

/**
 * The flag on Documents covers `SQLite/` and the photo directory, which are created later. It is
 * set on every launch because iOS can reset it. A missing anchor fails the prebuild.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withExcludedDocuments(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS_SWIFT,
      anchor: LAUNCH_RETURN_STATEMENT,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
}
