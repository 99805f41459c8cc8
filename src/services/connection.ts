export interface Connection {
  /** A hint to try the server again: only a call shows that it can be reached. Returns the way to stop. */
  onReconnect(listener: () => void): () => void;
}
