const { X509Certificate } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { withAndroidSources, withApplicationAttributes } = require('./androidResources');

const PEM_CERTIFICATE = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;
const CONFIG_FILE = 'res/xml/network_security_config.xml';

/** Only the certificates are copied, so a key kept in the same file never reaches the app. */
function readAuthorities(file) {
  try {
    const blocks = readFileSync(file, 'utf8').match(PEM_CERTIFICATE) ?? [];
    const authorities = blocks.map((pem) => new X509Certificate(pem)).filter(({ ca }) => ca);
    if (authorities.length === 0) throw new Error('it holds no CA certificate in PEM form');
    return authorities.map(String).join('');
  } catch (cause) {
    throw new Error(`Cannot use ${file} as the private CA: ${cause.message}`, { cause });
  }
}

function securityConfig({ privateCa, cleartext }) {
  const anchors = ['system', ...(privateCa ? ['@raw/private_ca'] : [])];
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${cleartext}">
    <trust-anchors>
${anchors.map((source) => `      <certificates src="${source}" />`).join('\n')}
    </trust-anchors>
  </base-config>
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">localhost</domain>
    <domain includeSubdomains="false">127.0.0.1</domain>
    <domain includeSubdomains="false">::1</domain>
  </domain-config>
</network-security-config>
`;
}

/**
 * Android ignores CAs that the user installs, so an operator's own is bundled. iOS is the reverse:
 * no build setting adds a CA, and a profile on the phone does.
 */
module.exports = function withNetworkTrust(config, { caFile }) {
  const privateCa = caFile && readAuthorities(path.resolve(config._internal.projectRoot, caFile));
  // Development builds fetch their JavaScript from Metro over plain HTTP.
  const development = securityConfig({ privateCa, cleartext: true });
  const files = {
    [`main/${CONFIG_FILE}`]: securityConfig({ privateCa, cleartext: false }),
    [`debug/${CONFIG_FILE}`]: development,
    [`debugOptimized/${CONFIG_FILE}`]: development,
    ...(privateCa && { 'main/res/raw/private_ca.pem': privateCa }),
  };
  return withApplicationAttributes(withAndroidSources(config, files), {
    'android:networkSecurityConfig': '@xml/network_security_config',
  });
};
