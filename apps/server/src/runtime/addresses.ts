import { BlockList, isIP, isIPv6 } from 'node:net';
import { OperatorError } from './errors';

export const LOOPBACK = '127.0.0.0/8,::1';

function familyOf(address: string): 'ipv4' | 'ipv6' {
  return isIPv6(address) ? 'ipv6' : 'ipv4';
}

/** A test for membership in a list such as `10.0.0.5,10.1.0.0/24`. */
export function addressMatcher(list: string): (address: string) => boolean {
  const ranges = new BlockList();
  for (const entry of list.split(',')) {
    const [, address = '', bits] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(entry.trim()) ?? [];
    const width = isIPv6(address) ? 128 : 32;
    if (!isIP(address) || Number(bits) > width) {
      throw new OperatorError(`"${entry}" is neither an IP address nor a range such as 10.1.0.0/24.`);
    }
    ranges.addSubnet(address, Number(bits ?? width), familyOf(address));
  }
  return (address) => ranges.check(address, familyOf(address));
}

const inLoopback = addressMatcher(LOOPBACK);

export function isLoopback(host: string): boolean {
  return host === 'localhost' || inLoopback(host.replace(/^\[(.*)\]$/, '$1'));
}
