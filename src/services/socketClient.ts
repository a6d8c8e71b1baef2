import type { PushChannel } from '../platform/notificationTypes';
import type { ClientFrame, PushPayload, ServerFrame } from '../types/api';
import { computeBackoffMs } from '../utils/backoff';

const CONNECT_TIMEOUT_MS = 10_000;
// The server sends a heartbeat every 30 seconds.
const HEARTBEAT_TIMEOUT_MS = 75_000;
// A shorter connection does not reset the backoff, so accept-then-close cannot cause a busy loop.
const MIN_STABLE_DURATION_MS = 5_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

export interface SocketClient extends PushChannel {
  /** Connects at once unless a connection exists, and reconnects until disconnect is called. */
  connect(): void;
  disconnect(): void;
}

interface SocketClientOptions {
  baseUrl: string;
  createWebSocket(url: string): WebSocket;
  getToken(): Promise<string | null>;
  onSyncSignal(): void;
  onUnauthenticated(token: string | null): void;
}

interface Connection {
  socket: WebSocket;
  token: string | null;
  readyAt: number | null;
}

function sendFrame(socket: WebSocket, frame: ClientFrame) {
  socket.send(JSON.stringify(frame));
}

export function createSocketClient(options: SocketClientOptions): SocketClient {
  const url = `${options.baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws`;
  const pushListeners = new Set<(payload: PushPayload) => void>();
  let activeConnection: Connection | null = null;
  // The connect or heartbeat timeout while a connection exists, otherwise the backoff.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let reconnectCount = 0;

  function restartTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function openConnection() {
    const socket = options.createWebSocket(url);
    const connection: Connection = { socket, token: null, readyAt: null };
    activeConnection = connection;
    socket.onopen = () => authenticateConnection(connection);
    socket.onmessage = event => handleMessage(connection, event.data);
    socket.onclose = event => handleClose(connection, event.code);
    // A close event follows every error. Node's ws throws when an error has no handler.
    socket.onerror = () => {};
    restartTimer(replaceConnection, CONNECT_TIMEOUT_MS);
  }

  function closeConnection() {
    clearTimeout(timer);
    if (activeConnection) {
      const { socket } = activeConnection;
      activeConnection = null;
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
  }

  function replaceConnection() {
    const readyAt = activeConnection?.readyAt;
    if (readyAt && Date.now() - readyAt >= MIN_STABLE_DURATION_MS) {
      reconnectCount = 0;
    }
    closeConnection();
    // The first attempt uses no timer: Android can suspend timers in the background.
    if (reconnectCount === 0) {
      openConnection();
    } else {
      restartTimer(openConnection, computeBackoffMs(reconnectCount));
    }
    reconnectCount += 1;
  }

  function endSession(connection: Connection) {
    closeConnection();
    options.onUnauthenticated(connection.token);
  }

  async function authenticateConnection(connection: Connection) {
    try {
      connection.token = await options.getToken();
    } catch {
      // The keychain is locked. The connect timeout starts the next attempt.
      return;
    }
    if (connection !== activeConnection) {
      return;
    }
    if (connection.token) {
      sendFrame(connection.socket, { type: 'authenticate', token: connection.token });
    } else {
      endSession(connection);
    }
  }

  function handleMessage(connection: Connection, data: string) {
    let frame: ServerFrame;
    try {
      frame = JSON.parse(data);
    } catch {
      replaceConnection();
      return;
    }
    restartTimer(replaceConnection, HEARTBEAT_TIMEOUT_MS);
    const { type, payload } = frame;
    if (type === 'ready') {
      connection.readyAt = Date.now();
      // Signals sent while the socket was down are lost.
      options.onSyncSignal();
    } else if (type === 'sync') {
      options.onSyncSignal();
    } else if (type === 'push' && payload) {
      pushListeners.forEach(listener => listener(payload));
    }
  }

  function handleClose(connection: Connection, code: number | undefined) {
    if (code === UNAUTHENTICATED_CLOSE_CODE && connection.token) {
      endSession(connection);
    } else {
      replaceConnection();
    }
  }

  return {
    connect() {
      if (!activeConnection) {
        openConnection();
      }
    },
    disconnect() {
      closeConnection();
      reconnectCount = 0;
    },
    onPush(listener) {
      pushListeners.add(listener);
      return () => pushListeners.delete(listener);
    },
    acknowledgePush(deliveryId) {
      // Without a connection, the server delivers the payload again on the next one.
      if (activeConnection?.readyAt) {
        sendFrame(activeConnection.socket, { type: 'acknowledge', deliveryId });
      }
    },
  };
}
