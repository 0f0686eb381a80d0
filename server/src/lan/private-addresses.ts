import { BlockList } from 'node:net';
import { networkInterfaces } from 'node:os';

import { SetupError } from '../infra/refusal';

/** Likeliest home network first. */
export const PRIVATE_SUBNETS = ['192.168.0.0/16', '10.0.0.0/8', '172.16.0.0/12'];

/** Containers, virtual machines and VPNs, where no tablet is. */
const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vboxnet|vEthernet|u?tun|wg)/;

/** This computer's addresses on the home network. One that the internet can reach is never among them. */
export function privateAddresses(interfaces = networkInterfaces()): string[] {
  const own = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, entries = []]) => entries.map(entry => entry.address));
  const addresses = PRIVATE_SUBNETS.flatMap(subnet => {
    const [network, prefix] = subnet.split('/');
    const range = new BlockList();
    range.addSubnet(network, Number(prefix));
    return own.filter(address => range.check(address));
  });
  if (!addresses.length)
    throw new SetupError(
      '--lan: this computer is not on a home network. Connect it to the Wi-Fi and try again.',
    );
  return addresses;
}
