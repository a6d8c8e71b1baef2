import type { ClientFrame, ServerFrame } from '../../src/types/api';

/** The app uses the WebSocket members. A test plays the server through the emit methods. */
export class FakeWebSocket {
  readonly url: string;
  readonly sentFrames: ClientFrame[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(url: string) {
    this.url = url;
  }

  send(data: string) {
    this.sentFrames.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  emitOpen() {
    this.onopen?.();
  }

  emitFrame(frame: ServerFrame) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  emitClose(code = 1006) {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
