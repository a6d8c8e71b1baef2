import axios from 'axios';
import type { Connectivity } from '../../../src/platform/types';
import type { Transport } from '../../../src/runtime/createServices';

/** Fails requests and closes the socket while connectivity reports no connection. */
export function createPreviewTransport(connectivity: Connectivity): Transport {
  const sendRequest = axios.getAdapter('xhr');
  let isConnected = true;
  let socket: WebSocket | undefined;

  function closeSocketIfDisconnected() {
    if (!isConnected) {
      socket?.close();
    }
  }

  connectivity.subscribe(value => {
    isConnected = value;
    closeSocketIfDisconnected();
  });

  return {
    httpAdapter: config =>
      isConnected ? sendRequest(config) : Promise.reject(new Error('airplaneMode is true')),
    createWebSocket(url) {
      socket = new WebSocket(url);
      closeSocketIfDisconnected();
      return socket;
    },
  };
}
