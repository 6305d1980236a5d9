import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A TCP proxy on loopback in front of PostgreSQL, which simulates its outages. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port: upstreamPort } = new URL(databaseUrl);
  const sockets = new Set();
  let isDroppingData = false;
  let disconnectTrigger = null;

  function disconnectClients() {
    sockets.forEach((socket) => socket.destroy());
  }

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('data', (data) => {
      if (disconnectTrigger && data.includes(disconnectTrigger)) {
        disconnectTrigger = null;
        disconnectClients();
      } else if (!isDroppingData) {
        destination.write(data);
      }
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const proxy = createServer((client) => {
    const upstream = connect(Number(upstreamPort || 5432), hostname);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address();
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;

  return {
    url: url.href,
    /** Closes every connection and refuses new ones, like a stopped PostgreSQL. */
    stop() {
      proxy.close();
      disconnectClients();
    },
    restart: () => once(proxy.listen(port, '127.0.0.1'), 'listening'),
    /** While true, connections stay open and carry nothing, like a network partition. */
    setDroppingData(value) {
      isDroppingData = value;
    },
    /** Closes every connection once, when a statement containing `text` is sent. */
    disconnectOnStatement(text) {
      disconnectTrigger = text;
    },
  };
}
