import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {TokenStorage} from '@/shared/services/storage';

const KEYCHAIN_SERVICE = 'app.wardiya.courier.session';
const KEYCHAIN_ACCOUNT = 'courier';

export function createTokenStorage(): TokenStorage {
  return {
    async readToken() {
      const credentials = await getGenericPassword({service: KEYCHAIN_SERVICE});
      return credentials ? credentials.password : null;
    },
    async writeToken(token) {
      const result = await setGenericPassword(KEYCHAIN_ACCOUNT, token, {
        service: KEYCHAIN_SERVICE,
        // The token must be readable without a prompt while the screen is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`setGenericPassword returned false for service ${KEYCHAIN_SERVICE}`);
      }
    },
    async removeToken() {
      await resetGenericPassword({service: KEYCHAIN_SERVICE});
    },
  };
}
