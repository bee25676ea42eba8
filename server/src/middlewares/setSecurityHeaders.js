const SECURITY_HEADERS = Object.entries({
  'Cache-Control': 'no-store',
  'Strict-Transport-Security': 'max-age=31536000',
  'X-Content-Type-Options': 'nosniff',
});

/** Middleware that keeps responses out of caches and off plain HTTP. */
export function setSecurityHeaders(context, next) {
  for (const [name, value] of SECURITY_HEADERS) {
    context.header(name, value);
  }
  return next();
}
