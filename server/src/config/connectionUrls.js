import ipaddr from 'ipaddr.js';

/** Returns whether `host`, a name or an IP address with or without brackets, is this machine's loopback. */
export function isLoopbackHost(host) {
  const address = host.replace(/^\[|\]$/g, '');
  return (
    address.toLowerCase() === 'localhost' ||
    (ipaddr.isValid(address) && ipaddr.process(address).range() === 'loopback')
  );
}

/** Returns `databaseUrl` with verified TLS, unless its host is local or it sets `sslmode` or `ssl`. */
export function requireDatabaseTls(databaseUrl) {
  const url = new URL(databaseUrl);
  const host = url.searchParams.get('host') ?? decodeURIComponent(url.hostname);
  const isLocal = host === '' || host.startsWith('/') || isLoopbackHost(host);
  if (
    isLocal ||
    url.searchParams.has('sslmode') ||
    url.searchParams.has('ssl')
  ) {
    return databaseUrl;
  }
  url.searchParams.set('sslmode', 'verify-full');
  return url.href;
}

/** Returns `smtpUrl` with mandatory TLS, unless its host is local or it sets `requireTLS` or `ignoreTLS=true`. */
export function requireSmtpTls(smtpUrl) {
  const url = new URL(smtpUrl);
  if (
    isLoopbackHost(url.hostname) ||
    url.searchParams.has('requireTLS') ||
    url.searchParams.get('ignoreTLS') === 'true'
  ) {
    return smtpUrl;
  }
  url.searchParams.set('requireTLS', 'true');
  return url.href;
}
