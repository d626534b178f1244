const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const POLICY = 'network_security_config';
// A policy replaces the template's usesCleartextTraffic, which development builds need for Metro.
const ALLOWS_CLEARTEXT = { main: false, debug: true, debugOptimized: true };

// ML Kit, which reads barcodes on the device, finds the sender of its usage reports through this service.
const GOOGLE_REPORTING = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
// Has Play services download Google's own scanner screen, which the app never opens.
const GOOGLE_SCANNER_DOWNLOAD = 'com.google.mlkit.vision.DEPENDENCIES';

const policyXml = (cleartext) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${cleartext}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

function writePolicies(config) {
  for (const [variant, cleartext] of Object.entries(ALLOWS_CLEARTEXT)) {
    const folder = path.join(config.modRequest.platformProjectRoot, 'app/src', variant, 'res/xml');
    fs.mkdirSync(folder, { recursive: true });
    fs.writeFileSync(path.join(folder, `${POLICY}.xml`), policyXml(cleartext));
  }
  return config;
}

/** Keeps an element that a library declares out of the merged manifest. */
function leaveOut(application, tag, name) {
  const others = (application[tag] ?? []).filter(({ $ }) => $['android:name'] !== name);
  application[tag] = [...others, { $: { 'android:name': name, 'tools:node': 'remove' } }];
}

function editManifest(config) {
  const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  application.$['android:networkSecurityConfig'] = `@xml/${POLICY}`;
  leaveOut(application, 'service', GOOGLE_REPORTING);
  leaveOut(application, 'meta-data', GOOGLE_SCANNER_DOWNLOAD);
  return config;
}

/** Trusts a hospital's own certificate authority once it is installed, as iOS does, and reports nothing to Google. */
module.exports = (config) => withAndroidManifest(withDangerousMod(config, ['android', writePolicies]), editManifest);
