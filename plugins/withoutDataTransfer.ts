import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import path from 'node:path';

const RULES_NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const NOTHING = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(project.modRequest.projectRoot);
      await XML.writeXMLAsync({
        path: path.join(resources, 'xml', `${RULES_NAME}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': NOTHING, 'device-transfer': NOTHING } },
      });
      return project;
    },
  ]);

/** From Android 12, `allowBackup: false` stops cloud backups but not the copy made to a new phone. */
const withoutDataTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return manifest;
  });

export default withoutDataTransfer;
