function readPort(variableName, defaultPort) {
  const value = process.env[variableName];
  if (!value) {
    return defaultPort;
  }
  if (!/^\d+$/.test(value) || Number(value) < 1 || Number(value) > 65535) {
    throw new RangeError(`${variableName} must be a port number from 1 to 65535, got "${value}"`);
  }
  return Number(value);
}

export const BUNDLER_PORT = readPort('BUNDLER_PORT', 8081);
export const PREVIEW_PORT = readPort('PREVIEW_PORT', 8082);
export const E2E_PREVIEW_PORT = readPort('E2E_PREVIEW_PORT', 8083);
