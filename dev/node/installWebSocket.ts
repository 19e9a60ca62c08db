import { WebSocket } from 'ws';

/** The sync service uses the global `WebSocket` of React Native, which Node 20 lacks. */
export function installWebSocket(): void {
  Object.assign(globalThis, { WebSocket });
}
