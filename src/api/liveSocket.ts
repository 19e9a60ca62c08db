interface LiveSocketListener {
  onOpen(): void;
  /** `topic` is `progress`, `devices` or `backups`. */
  onChange(topic: string): void;
  /** Also called when the connection could not be opened. */
  onClose(): void;
}

/** Opens the server's `/v1/live` WebSocket. Returns a function that closes it without `onClose`. */
export function openLiveSocket(
  baseUrl: string,
  accessToken: string,
  listener: LiveSocketListener,
): () => void {
  const url = `${baseUrl.replace(/^http/, 'ws')}/v1/live`;
  const socket = new WebSocket(url, ['homereel.v1', `bearer.${accessToken}`]);
  socket.onopen = () => listener.onOpen();
  socket.onmessage = ({ data }) => listener.onChange((JSON.parse(data) as { topic: string }).topic);
  socket.onclose = () => listener.onClose();
  // Every error is followed by a close event.
  socket.onerror = () => undefined;
  return () => {
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
