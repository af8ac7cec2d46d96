import axios, {AxiosError, type AxiosAdapter, type AxiosResponse} from 'axios';

import type {CodeRequest, Profile} from '@/shared/api/generated';

import {fetchLatestSmsText} from '../devApi';
import {activityStore, dismissSms} from './activityStore';
import {isDeviceOnline} from './settingsStore';

const sendRequest = axios.getAdapter('xhr');

export const httpAdapter: AxiosAdapter = async config => {
  if (!isDeviceOnline()) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  const response = await sendRequest(config);
  void trackSession(response);
  return response;
};

/** An adapter sees both bodies as JSON text, so each is cast to the generated type of its route. */
async function trackSession({config, data}: AxiosResponse): Promise<void> {
  switch (config.url) {
    case '/auth/code': {
      const {phone} = JSON.parse(String(config.data)) as CodeRequest;
      activityStore.setState({courierPhone: null, smsText: await fetchLatestSmsText(phone)});
      break;
    }
    case '/auth/verify':
      dismissSms();
      break;
    case '/me': {
      const {courier} = JSON.parse(String(data)) as Profile;
      activityStore.setState({courierPhone: courier.phone});
      break;
    }
    case '/auth/sign-out':
      activityStore.setState({courierPhone: null});
      break;
  }
}
