import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../context.ts';

const SELF = "'self'";
/** What Stripe.js needs: https://docs.stripe.com/security/guide#content-security-policy */
const STRIPE = {
  scripts: ['https://js.stripe.com', 'https://*.js.stripe.com'],
  frames: ['https://js.stripe.com', 'https://*.js.stripe.com', 'https://hooks.stripe.com'],
  calls: ['https://api.stripe.com'],
};

export function sendSecurityHeaders(app: FastifyInstance, settings: Settings): void {
  const isReal = settings.mode === 'serve';
  const stripe = isReal ? STRIPE : { scripts: [], frames: [], calls: [] };
  const map = [settings.mapStyleUrl, ...settings.mapOrigins].map((url) => new URL(url).origin);

  // Helmet's own Fastify plugin would read these options anew for each request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // The QR decoder is WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'", ...stripe.scripts],
        // React Native for Web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:', ...map],
        connectSrc: [SELF, 'data:', 'blob:', ...map, ...stripe.calls],
        workerSrc: [SELF, 'blob:'],
        frameSrc: [SELF, ...stripe.frames],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: isReal && { includeSubDomains: false },
    // A bank's or wallet's window must be able to answer the payment form.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    // Pictures are public, and the development server shows them from another origin.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}
