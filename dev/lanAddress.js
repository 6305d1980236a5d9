const VIRTUAL_INTERFACE_NAME = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|utun|tun|tailscale)/i;

/**
 * The IPv4 address at which a phone on the same network reaches this machine, or null.
 *
 * @param interfacesByName the result of `os.networkInterfaces()`
 */
export function findLanAddress(interfacesByName) {
  const candidate = Object.entries(interfacesByName)
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(
      ({ family, internal, address }) =>
        family === 'IPv4' && !internal && !address.startsWith('169.254.'),
    );
  return candidate?.address ?? null;
}
