import NetInfo from '@react-native-community/netinfo';
import { isCancel, type AxiosError } from 'axios';
import { AppState } from 'react-native';

import { API_URL } from '@/src/data/apiUrl';
import {
  appBackgrounded,
  appForegrounded,
  selectIsOnline,
  wentOffline,
  wentOnline,
} from '@/src/data/connectivitySlice';
import { httpClient } from '@/src/data/httpClient';
import type { AppStore } from '@/src/data/store';

const REACHABILITY_TIMEOUT_MS = 10_000;

/** Reports connectivity and foreground changes to the store. Returns a function that stops. */
export function startConnectivityMonitor(store: AppStore): () => void {
  function setIsOnline(isOnline: boolean): void {
    if (isOnline === selectIsOnline(store.getState())) return;
    store.dispatch(isOnline ? wentOnline() : wentOffline());
  }

  // By default NetInfo asks a third party on iOS. On Android it reports the system's verdict, which
  // is wrong on a classroom network without internet, so only the server's answer means online.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${API_URL}/health`,
    reachabilityRequestTimeout: REACHABILITY_TIMEOUT_MS,
    reachabilityTest: async (response) => {
      setIsOnline(response.ok);
      return response.ok;
    },
  });

  const unsubscribe = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable === false) setIsOnline(false);
  });

  // NetInfo checks a reachable server only once a minute; an unanswered request is an earlier sign.
  const interceptorId = httpClient.interceptors.response.use(undefined, (error: AxiosError) => {
    if (!error.response && !isCancel(error)) void NetInfo.refresh();
    throw error;
  });

  const appStateSubscription = AppState.addEventListener('change', (status) => {
    store.dispatch(status === 'active' ? appForegrounded() : appBackgrounded());
    // iOS does not report a change of network that happens in the background.
    if (status === 'active') void NetInfo.refresh();
  });

  return () => {
    unsubscribe();
    httpClient.interceptors.response.eject(interceptorId);
    appStateSubscription.remove();
  };
}
