import ipaddr from 'ipaddr.js';
import type { Settings } from './settings.ts';
import { StartupError } from './startup-error.ts';

// A name without a dot, or with an ending that the internet's DNS does not have.
const PRIVATE_NAME = /^[^.]+$|\.(localhost|local|lan|home|internal|home\.arpa)$/;
// Carrier-grade NAT addresses are what private overlay networks such as Tailscale hand out.
const PRIVATE_RANGES = new Set([
  'loopback',
  'private',
  'linkLocal',
  'uniqueLocal',
  'carrierGradeNat',
]);

export function isPublic(url: string): boolean {
  const host = new URL(url).hostname.replace(/^\[|\]$|\.$/g, '');
  return ipaddr.isValid(host)
    ? !PRIVATE_RANGES.has(ipaddr.process(host).range())
    : !PRIVATE_NAME.test(host);
}

/** A server that strangers can reach must encrypt its traffic, and must not print sign-in codes. */
export function requireSafeAddress(url: string, { smtp }: Pick<Settings, 'smtp'>): void {
  if (!isPublic(url)) return;
  const faults = [
    !url.startsWith('https:') &&
      'Without HTTPS, sessions and photos could be read on the way: put a TLS proxy in front, and set PUBLIC_URL to its https:// address and TRUST_PROXY to 1.',
    !smtp &&
      'Without mail, sign-in codes would be printed and never sent: set SMTP_URL and MAIL_FROM.',
  ].filter(Boolean);
  if (faults.length > 0) throw new StartupError(`${url} is a public address. ${faults.join(' ')}`);
}
