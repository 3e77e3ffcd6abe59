import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_BITS = 64;

/** What per-IP limits count. An IPv6 subscriber has a whole /64 to pick addresses from. */
export function clientNetwork(ip: string): string {
  // Some proxies add the client's port, which changes with every connection.
  const bare = ip.replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
  if (!ipaddr.isValid(bare)) return 'unknown';
  const address = ipaddr.process(bare);
  if (address.kind() === 'ipv4') return address.toString();
  const network = ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/${IPV6_NETWORK_BITS}`);
  return `${network.toString()}/${IPV6_NETWORK_BITS}`;
}

/** Whether it is this machine or a private network, and so may be a proxy that all visitors share. */
export function isLocalNetwork(network: string): boolean {
  const [address = ''] = network.split('/');
  // The /64 of IPv6's loopback is the unspecified address.
  const local = ['loopback', 'unspecified', 'private', 'uniqueLocal', 'carrierGradeNat'];
  return ipaddr.isValid(address) && local.includes(ipaddr.parse(address).range());
}
