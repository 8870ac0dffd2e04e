import { Receiver } from 'ws';

const HEADER_END = '\r\n\r\n';

/** Splits the bytes that a client sent into its HTTP requests or its unmasked WebSocket messages. */
export function decodeMessages(stream: Buffer): string[] {
  const text = stream.toString('latin1');
  if (!text.startsWith('GET /socket')) {
    return text.split(/(?=(?:GET|POST|PUT|PATCH|DELETE) \/)/);
  }
  const messages: string[] = [];
  const headerLength = text.indexOf(HEADER_END) + HEADER_END.length;
  const receiver = new Receiver({ isServer: true, allowSynchronousEvents: true });
  receiver.on('message', (data: Buffer) => messages.push(data.toString()));
  receiver.write(stream.subarray(headerLength));
  return [text.slice(0, headerLength), ...messages];
}
