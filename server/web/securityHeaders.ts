import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { SpeedServer } from '@gaugelark/core/speedtest/protocol';

const SELF = "'self'";
const NONE = "'none'";
const IN_MEMORY = ['data:', 'blob:'];

/** The user may enter any server's address, so connections alone are open to other origins. */
function speedServerSources(listed: SpeedServer[]): string[] {
  // A policy cannot name the whole loopback range, nor any IPv6 address.
  const plain = listed.map(({ url }) => url).filter((url) => /^http:\/\/[^[]/.test(url));
  return ['https:', 'http://localhost:*', 'http://127.0.0.1:*', ...plain];
}

export function securityHeaders(speedServers: SpeedServer[]): FastifyHelmetOptions {
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // react-native-web writes its style sheets at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, ...IN_MEMORY],
        connectSrc: [SELF, ...IN_MEMORY, ...speedServerSources(speedServers)],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    // HSTS binds every port of a host name, and would break the operator's other services there.
    strictTransportSecurity: false,
  };
}
