const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

// With an <include> element, Android excludes every other file.
const INCLUDE_ELEMENT = '<include domain="file" path="SQLite/entitlement.db" />';

// Android 11 and earlier.
const BACKUP_RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>
  ${INCLUDE_ELEMENT}
</full-backup-content>
`;

// Android 12 and later.
const DATA_EXTRACTION_RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${INCLUDE_ELEMENT}
  </cloud-backup>
  <device-transfer>
    ${INCLUDE_ELEMENT}
  </device-transfer>
</data-extraction-rules>
`;

async function writeRuleFiles(config) {
  const xmlDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(xmlDirectory, { recursive: true });
  await writeFile(path.join(xmlDirectory, 'backup_rules.xml'), BACKUP_RULES_XML);
  await writeFile(path.join(xmlDirectory, 'data_extraction_rules.xml'), DATA_EXTRACTION_RULES_XML);
  return config;
}

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/**
 * Limits Android's backup to entitlement.db. Uninstalling erases secure storage on Android, so the
 * backup is what restores the trial start. The group's health details stay out of it.
 */
module.exports = function withEntitlementBackup(config) {
  const configWithRuleFiles = withDangerousMod(config, ['android', writeRuleFiles]);
  return withAndroidManifest(configWithRuleFiles, referenceRuleFiles);
};
