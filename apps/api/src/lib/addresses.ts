import { BlockList, isIPv6 } from "node:net";

function within(...subnets: [string, number][]): (address: string) => boolean {
  const list = new BlockList();
  const familyOf = (address: string) => (isIPv6(address) ? "ipv6" : "ipv4");
  for (const [network, bits] of subnets) list.addSubnet(network, bits, familyOf(network));
  return (address) => list.check(address, familyOf(address));
}

export const isLoopback = within(["127.0.0.0", 8], ["::1", 128]);

export const isPrivateNetwork = within(["10.0.0.0", 8], ["172.16.0.0", 12], ["192.168.0.0", 16]);
