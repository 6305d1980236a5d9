const SERVER_PORT_OFFSET = 10_000;

/**
 * The port of the library server that belongs to a preview. The preview applies the same rule to
 * its own address, so one exported build works on any port.
 */
export function getServerPort(previewPort) {
  return Number(previewPort) + SERVER_PORT_OFFSET;
}
