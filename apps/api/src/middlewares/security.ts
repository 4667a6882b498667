import type { RequestHandler } from "express";
import helmet from "helmet";
import { settings } from "../config/settings";
import { isLoopback, isPrivateNetwork } from "../lib/addresses";
import { ApiError } from "../lib/api-error";

const SELF = "'self'";
const NONE = "'none'";

export const securityHeaders = (): RequestHandler =>
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        "default-src": [SELF],
        // The PDF viewer's image decoders and the QR scanner are WebAssembly.
        "script-src": [SELF, "'wasm-unsafe-eval'"],
        // react-native-web writes its styles into the page.
        "style-src": [SELF, "'unsafe-inline'"],
        "font-src": [SELF, "data:"],
        // Files are fetched with the sign-in token, then shown from memory.
        "img-src": [SELF, "data:", "blob:"],
        "connect-src": [SELF, "data:", "blob:"],
        "worker-src": [SELF, "blob:"],
        "frame-src": [SELF, "blob:"],
        "object-src": [NONE],
        "base-uri": [NONE],
        "form-action": [SELF],
        "frame-ancestors": [SELF],
      },
    },
    // The operator's other hosts are not ours to decide for.
    strictTransportSecurity: { includeSubDomains: false },
  });

/** Behind a declared proxy, `secure` and `ip` are what the proxy saw. A load balancer may check health unencrypted. */
export const refusePlainHttp: RequestHandler = ({ secure, ip = "", path }, _response, next) => {
  const allowed =
    secure || isLoopback(ip) || path === "/health" || (settings().HTTP_ON_OWN_NETWORK && isPrivateNetwork(ip));
  next(allowed ? undefined : new ApiError(403, "https_required", "errors.httpsRequired"));
};
