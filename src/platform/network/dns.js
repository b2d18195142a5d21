import {NativeModules} from 'react-native';

const isIpv4Address = address => !address.includes(':');

export const dns = {
  /** IPv4 literals are resolved too: on an IPv6-only network, iOS maps them to NAT64 addresses. */
  async resolveHost(host) {
    const addresses =
      await NativeModules.OverlinkHostResolver.listAddresses(host);
    // Many reflectors have an IPv6 address but listen only on IPv4.
    return addresses.find(isIpv4Address) ?? addresses[0];
  },
};
