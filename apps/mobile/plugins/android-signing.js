const { withAppBuildGradle } = require('expo/config-plugins');

const PUBLIC_KEY = /(release \{\n)(?:\s*\/\/.*\n)*(\s*)signingConfig signingConfigs\.debug\n/;

// Read by Gradle as it builds, so that no password is written into the generated project.
const CLINIC_KEY = `
        clinic {
            def keystore = System.getenv('CLINIC_PHOTOS_KEYSTORE')
            storeFile keystore ? file(keystore) : null
            storePassword System.getenv('CLINIC_PHOTOS_KEYSTORE_PASSWORD')
            keyAlias System.getenv('CLINIC_PHOTOS_KEY_ALIAS') ?: 'clinic-photos'
            keyPassword System.getenv('CLINIC_PHOTOS_KEY_PASSWORD') ?: System.getenv('CLINIC_PHOTOS_KEYSTORE_PASSWORD')
        }`;

const REFUSAL = `
gradle.taskGraph.whenReady { graph ->
    def buildsRelease = graph.allTasks.any { it.project == project && it.name in ['packageRelease', 'bundleRelease'] }
    if (buildsRelease && !(System.getenv('CLINIC_PHOTOS_KEYSTORE') && System.getenv('CLINIC_PHOTOS_KEYSTORE_PASSWORD'))) {
        throw new GradleException("A release needs the clinic's own key. Set CLINIC_PHOTOS_KEYSTORE and CLINIC_PHOTOS_KEYSTORE_PASSWORD, as docs/phone.md describes.")
    }
}
`;

function signWithClinicKey(gradle) {
  if (gradle.includes(CLINIC_KEY)) return gradle;
  if (!PUBLIC_KEY.test(gradle) || !gradle.includes('signingConfigs {')) {
    throw new Error("Expo's build.gradle has changed, so plugins/android-signing.js cannot replace its public key");
  }
  const signed = gradle.replace(PUBLIC_KEY, '$1$2signingConfig signingConfigs.clinic\n');
  return signed.replace('signingConfigs {', `$&${CLINIC_KEY}`) + REFUSAL;
}

/** Expo's template signs a release with a key that everyone has, so anyone could install an "update" over it. */
module.exports = (config) =>
  withAppBuildGradle(config, (project) => {
    project.modResults.contents = signWithClinicKey(project.modResults.contents);
    return project;
  });
