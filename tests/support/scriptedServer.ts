import type { Transport } from '../../dev/network.fake';
import type { ErrorCode } from '../../src/lib/apiError';
import type { Schemas } from '../../src/lib/channelMessages';
import { createAlert, createMember, GROUP, USER } from './buddyRecords';
import { ScriptedSocket, type Frame, type SocketPeer } from './scriptedSocket';

type Body = Record<string, unknown>;
/** Keyed by channel event, or by method and path. A handler returns the body or a `Refusal`. */
type Handlers = Record<string, (body: Body, groupId: string) => unknown>;

export class Refusal {
  constructor(readonly errorCode: ErrorCode) {}
}

/** The peer of the real HTTP and channel clients. Tests change its fields to script it. */
export function createScriptedServer(getTimeMs: () => number) {
  const sockets: ScriptedSocket[] = [];

  function storeAlert(body: Body, groupId: string) {
    const { id, lat, lon, ageMs, fixAgeMs } = body as Required<Schemas['SosRequest']>;
    const sender = { groupId, userId: USER.id, displayName: USER.displayName };
    const fixAt = fixAgeMs === null ? null : new Date(server.getTimeMs() - fixAgeMs).toISOString();
    const alert = createAlert(server.getTimeMs() - ageMs!, { id: id!, lat, lon, fixAt, ...sender });
    server.alerts = [...server.alerts.filter(other => other.id !== id), alert];
    return alert;
  }

  function updateAlert(changes: Partial<Schemas['Alert']>) {
    const alert = Object.assign(server.alerts.at(-1) ?? {}, changes);
    server.broadcast('sos_updated', alert);
    return alert;
  }

  const createSession = () => ({
    access_token: server.token,
    token_type: 'bearer',
    user: server.user,
  });
  const handlers: Handlers = {
    phx_join: (_, groupId) => ({
      serverTime: new Date(server.getTimeMs()).toISOString(),
      group: server.groups.find(({ id }) => id === groupId),
      members: server.members,
      alerts: server.alerts.filter(alert => alert.groupId === groupId && !alert.resolved),
      plans: [],
    }),
    sos: storeAlert,
    'GET /groups': () => server.groups,
    'POST /auth/login': createSession,
    'POST /auth/refresh': createSession,
    'POST /auth/register': createSession,
    'POST /auth/verify': createSession,
    'POST /groups/:id/sos': storeAlert,
    'POST /groups/:id/sos/:id/resolve': () =>
      server.alerts.length > 0 ? updateAlert({ resolved: true }) : new Refusal('alert_not_found'),
    'PUT /groups/:id/sos/:id/receipt': ({ onTheWay }) =>
      updateAlert({
        receipts: [{ userId: USER.id, displayName: USER.displayName, onTheWay: onTheWay === true }],
      }),
  };

  const peer: SocketPeer = {
    onOpen: socket => server.isTokenRejected && socket.close(4401),
    onFrame(frame) {
      if (server.isSocketStalled || server.isTokenRejected) {
        return null;
      }
      server.frames.push(frame);
      const response =
        handlers[frame.event]?.(frame.payload, frame.topic.replace('group:', '')) ?? {};
      return { status: response instanceof Refusal ? 'error' : 'ok', response };
    },
  };

  async function answerRequest(request: Request) {
    const { pathname } = new URL(request.url);
    const route = `${request.method} ${pathname.replace(/\/(groups|sos|members)\/(?!join$)[^/]+/g, '/$1/:id')}`;
    const text = await request.text();
    const body = text.startsWith('{')
      ? JSON.parse(text)
      : Object.fromEntries(new URLSearchParams(text));
    server.requests.push({ route, body, authorization: request.headers.get('Authorization') });
    if (server.isHttpStalled) {
      return new Promise<Response>(() => {});
    }
    const isRejected = server.isTokenRejected && request.headers.has('Authorization');
    const result = isRejected
      ? new Refusal('invalid_token')
      : handlers[route]?.(body, pathname.split('/')[2] ?? '');
    const status = result instanceof Refusal ? 400 : 200;
    return result
      ? new Response(JSON.stringify(result), { status })
      : new Response(null, { status: 204 });
  }

  function openSocket() {
    const socket = new ScriptedSocket(peer);
    sockets.push(socket);
    return socket;
  }

  const server = {
    handlers,
    sockets,
    transport: { fetch: answerRequest, WebSocket: openSocket } as unknown as Transport,
    token: 'token-1',
    user: USER,
    groups: [GROUP],
    members: [createMember(USER.id, USER.displayName), createMember('jo', 'Jo Ruiz')],
    alerts: [] as Schemas['Alert'][],
    isTokenRejected: false,
    /** Frames are lost, and the socket stays open. */
    isSocketStalled: false,
    isHttpStalled: false,
    /** How far the server's clock is ahead of the phone's. */
    clockOffsetMs: 0,
    frames: [] as Frame[],
    requests: [] as { route: string; body: Body; authorization: string | null }[],
    getTimeMs: (): number => getTimeMs() + server.clockOffsetMs,
    listFrames: (event: string): Frame[] => server.frames.filter(frame => frame.event === event),
    listRequestBodies: (route: string): Body[] =>
      server.requests.filter(request => request.route === route).map(({ body }) => body),
    broadcast(event: string, payload: object, groupId = GROUP.id): void {
      sockets.at(-1)?.deliverMessage([null, null, `group:${groupId}`, event, payload]);
    },
  };
  return server;
}

export type ScriptedServer = ReturnType<typeof createScriptedServer>;
