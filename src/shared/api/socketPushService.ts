import {io} from 'socket.io-client';

import type {PushService} from '@/shared/services/push';
import type {Services} from '@/shared/services/services';

const INSTALLATION_ID_KEY = 'installationId';

type Dependencies = Pick<Services, 'config' | 'keyValueStorage' | 'generateId'>;

export function createSocketPushService({config, keyValueStorage, generateId}: Dependencies): PushService {
  const socket = io(config.apiUrl, {transports: ['websocket'], autoConnect: false, forceNew: true});

  async function loadInstallationId(): Promise<string> {
    const storedId = await keyValueStorage.getItem(INSTALLATION_ID_KEY);
    if (storedId) {
      return storedId;
    }
    const installationId = generateId();
    await keyValueStorage.setItem(INSTALLATION_ID_KEY, installationId);
    return installationId;
  }

  return {
    register(sessionToken) {
      socket.auth = sendCredentials => {
        // Messages are routed by session, so a temporary pushToken works when the storage fails.
        void loadInstallationId()
          .catch(generateId)
          .then(pushToken => sendCredentials({sessionToken, pushToken}));
      };
      socket.connect();
    },
    unregister() {
      socket.disconnect();
    },
    onMessage(handler) {
      socket.on('message', handler);
      return () => socket.off('message', handler);
    },
  };
}
