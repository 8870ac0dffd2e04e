import { connect, createServer, type Socket } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { HOST, listenOnPort } from '../../../dev/stack/listen';

/** Each applies to one chunk of bytes, in either direction. */
const DROP_PROBABILITY = 0.02;
const STALL_PROBABILITY = 0.02;
const LONG_STALL_PROBABILITY = 0.001;
const MAX_STALL_MS = 2000;
/** Longer than the app's request timeout, so the bytes arrive after their retry. */
const LONG_STALL_MS = 12_000;

/** A TCP load balancer that drops and stalls connections, and records what the clients send. */
export async function startUnreliableProxy(upstreamPorts: number[], random: () => number) {
  const sockets = new Set<Socket>();
  const chunksByConnection: Buffer[][] = [];
  const faultCounts = { drop: 0, stall: 0 };

  async function forwardChunk(chunk: Buffer, source: Socket, target: Socket) {
    if (random() < DROP_PROBABILITY) {
      faultCounts.drop += 1;
      source.destroy();
      target.destroy();
      return;
    }
    const draw = random();
    if (draw < STALL_PROBABILITY) {
      faultCounts.stall += 1;
      const stallMs = draw < LONG_STALL_PROBABILITY ? LONG_STALL_MS : random() * MAX_STALL_MS;
      await setTimeout(stallMs, null, { ref: false });
    }
    target.write(chunk);
  }

  function forwardStream(source: Socket, target: Socket) {
    let queue: Promise<unknown> = Promise.resolve();
    sockets.add(source);
    source.on('data', chunk => (queue = queue.then(() => forwardChunk(chunk, source, target))));
    source.on('close', () => queue.then(() => target.end()));
    // Each error is followed by `close`.
    source.on('error', () => {});
  }

  const server = createServer({ noDelay: true }, client => {
    const port = upstreamPorts[Math.floor(random() * upstreamPorts.length)]!;
    const upstream = connect({ host: HOST, port, noDelay: true });
    const chunks: Buffer[] = [];
    chunksByConnection.push(chunks);
    client.on('data', chunk => chunks.push(chunk));
    forwardStream(client, upstream);
    forwardStream(upstream, client);
  });

  return {
    url: `http://${HOST}:${await listenOnPort(server, 0)}`,
    faultCounts,
    /** What each connection's client has sent, dropped bytes included. */
    listClientStreams: () => chunksByConnection.map(chunks => Buffer.concat(chunks)),
    stop() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
