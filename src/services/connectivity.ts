import NetInfo from '@react-native-community/netinfo';
import axios, { isCancel, type AxiosError } from 'axios';
import { AppState, Platform } from 'react-native';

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

const HEALTH_URL = `${API_URL}/health`;
const REACHABILITY_TIMEOUT_MS = 10_000;

/** Reports connectivity and foreground changes to the store. Returns a function that stops. */
export function startConnectivityMonitor(store: AppStore): () => void {
  let statusUpdateCount = 0;

  function setIsOnline(isOnline: boolean): void {
    statusUpdateCount += 1;
    if (isOnline === selectIsOnline(store.getState())) return;
    store.dispatch(isOnline ? wentOnline() : wentOffline());
  }

  // Does not use `httpClient`, whose failures start another NetInfo check.
  function confirmOffline(): void {
    const initialUpdateCount = statusUpdateCount;
    axios.head(HEALTH_URL, { timeout: REACHABILITY_TIMEOUT_MS }).catch(() => {
      if (statusUpdateCount === initialUpdateCount) setIsOnline(false);
    });
  }

  // By default NetInfo asks a third party on iOS. On Android it reports the system's verdict, which
  // is wrong on a classroom network without internet, so only the server's answer means online.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: HEALTH_URL,
    reachabilityRequestTimeout: REACHABILITY_TIMEOUT_MS,
    reachabilityTest: async (response) => {
      setIsOnline(response.ok);
      return response.ok;
    },
  });

  const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isInternetReachable !== false) return;
    // Listeners receive Android's verdict even with `useNativeReachability: false`.
    if (isConnected && Platform.OS === 'android') confirmOffline();
    else setIsOnline(false);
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
