const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

export function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOSTNAME.test(new URL(url).hostname);
}

/** True if traffic to `url` is encrypted or never leaves the machine. */
export function isSecureHttpUrl(url: string): boolean {
  return new URL(url).protocol === 'https:' || isLoopbackUrl(url);
}
