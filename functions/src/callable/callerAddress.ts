import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const NETWORK_GROUP_COUNT = 4;

function toIpv6Network(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const zeros = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return `${[...head, ...zeros, ...tail].slice(0, NETWORK_GROUP_COUNT).join(':')}::/64`;
}

/** The address that rate limits count. An IPv6 caller controls its whole /64 network. */
export function getCallerAddress(
  forwardedFor: string | undefined,
  socketAddress = 'unknown',
): string {
  // Google's front end appends the caller's address. Earlier entries come from the caller.
  const address = forwardedFor?.split(',').at(-1)?.trim() ?? socketAddress;
  const isMappedIpv4 = address.includes('.');
  return isIPv6(address) && !isMappedIpv4 ? toIpv6Network(address) : address;
}

/** The IPv4 /24 or IPv6 /48 around a result of `getCallerAddress`. One site can hold all of it. */
export function toNetworkPrefix(callerAddress: string): string {
  return callerAddress.replace(/\.\d+$|:\w+::\/64$/, '');
}
