import type {MiddlewareHandler} from 'hono';
import {secureHeaders} from 'hono/secure-headers';

import type {Host} from 'src/domain/config';

const SELF = "'self'";
const NONE = "'none'";

/** Lets a page run only our scripts, and call only us and the code host. */
export function securityHeaders(host: Host): MiddlewareHandler {
  const origins = (...urls: string[]): string[] => [
    ...new Set(urls.map(url => new URL(url).origin)),
  ];
  return secureHeaders({
    // Whoever holds the certificate decides this, for the whole domain.
    strictTransportSecurity: false,
    xFrameOptions: 'DENY',
    contentSecurityPolicy: {
      defaultSrc: [NONE],
      // Lottie's player is WebAssembly.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      // react-native-web, expo-font and expo-image write style elements.
      styleSrc: [SELF, "'unsafe-inline'"],
      fontSrc: [SELF],
      connectSrc: [SELF, ...origins(host.apiUrl, host.statusUrl)],
      // A comment's picture may be anywhere; the app asks before it loads one.
      imgSrc: [SELF, 'data:', 'https:', ...origins(host.apiUrl, host.webUrl)],
      baseUri: [NONE],
      formAction: [SELF],
      frameAncestors: [NONE],
    },
  });
}
