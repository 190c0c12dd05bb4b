/** Records the sockets that the app opens, and lets a test emit their server events. */
export class FakeSocket {
  static instances: FakeSocket[] = [];

  /** Replaces the global `WebSocket`. */
  static install(): void {
    FakeSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeSocket });
  }

  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;
  isClosed = false;

  constructor(readonly url: string) {
    FakeSocket.instances.push(this);
  }

  emitEvent(topic: string): void {
    this.onmessage?.({ data: JSON.stringify({ topic }) });
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.onclose?.();
  }
}
