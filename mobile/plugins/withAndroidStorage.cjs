const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');
const { withAndroidXmlResource } = require('./withAndroidXmlResource.cjs');

// AsyncStorage's default limit is 6 MB in all.
const DATABASE_SIZE_MB = 256;

// The rules of expo-secure-store omit databases, so a guest would lose every task with the phone.
// These back up only the database, which also keeps the sign-in out of backups.
const BACKUP_RULE = '<include domain="database" path="." />';
const FULL_BACKUP_XML = `<full-backup-content>${BACKUP_RULE}</full-backup-content>\n`;
const DATA_EXTRACTION_XML = `<data-extraction-rules>
  <cloud-backup>${BACKUP_RULE}</cloud-backup>
  <device-transfer>${BACKUP_RULE}</device-transfer>
</data-extraction-rules>
`;

function setDatabaseSize(config) {
  config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    config.modResults,
    'AsyncStorage_db_size_in_MB',
    String(DATABASE_SIZE_MB),
  );
  return config;
}

function setBackupRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/full_backup_content';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

module.exports = function withAndroidStorage(config) {
  config = withAndroidXmlResource(config, 'full_backup_content', FULL_BACKUP_XML);
  config = withAndroidXmlResource(config, 'data_extraction_rules', DATA_EXTRACTION_XML);
  config = withGradleProperties(config, setDatabaseSize);
  return withAndroidManifest(config, setBackupRules);
};
