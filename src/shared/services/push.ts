import type {Unsubscribe} from './subscription';

export interface PushMessage {
  type: string;
}

export interface PushService {
  /** Starts receiving the messages of the courier who owns the session `token`. */
  register(token: string): void;
  unregister(): void;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}
