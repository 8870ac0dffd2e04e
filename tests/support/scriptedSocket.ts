export interface Frame {
  topic: string;
  event: string;
  payload: Record<string, unknown>;
}

export interface SocketPeer {
  onOpen(socket: ScriptedSocket): void;
  /** Returns the payload of the `phx_reply`, or null for no reply. */
  onFrame(frame: Frame): { status: 'ok' | 'error'; response: unknown } | null;
}

const READY_STATE = { connecting: 0, open: 1, closed: 3 };
const sockets: ScriptedSocket[] = [];

/** The phoenix client retries an unanswered join on real timers, which would keep Node from exiting. */
export function closeScriptedSockets() {
  sockets.splice(0).forEach(socket => socket.close());
}

/** The part of WebSocket that the phoenix client uses. It needs microtasks only, no timers. */
export class ScriptedSocket {
  readyState = READY_STATE.connecting;
  bufferedAmount = 0;
  /** Turns off the phoenix client's heartbeat on real timers, which leaves only the app's own. */
  skipHeartbeat = true;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(private readonly peer: SocketPeer) {
    sockets.push(this);
    void Promise.resolve().then(() => {
      if (this.readyState === READY_STATE.connecting) {
        this.readyState = READY_STATE.open;
        this.onopen?.();
        peer.onOpen(this);
      }
    });
  }

  get isOpen() {
    return this.readyState === READY_STATE.open;
  }

  send(text: string) {
    const [joinRef, ref, topic, event, payload] = JSON.parse(text);
    const reply = this.peer.onFrame({ topic, event, payload });
    if (reply) {
      this.deliverMessage([joinRef, ref, topic, 'phx_reply', reply]);
    }
  }

  close(code = 1000) {
    this.readyState = READY_STATE.closed;
    void Promise.resolve().then(() => this.onclose?.({ code }));
  }

  deliverMessage(message: unknown[]) {
    const data = JSON.stringify(message);
    void Promise.resolve().then(() => this.isOpen && this.onmessage?.({ data }));
  }
}
