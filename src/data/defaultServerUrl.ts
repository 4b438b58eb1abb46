import { NativeModules } from 'react-native';

// expo-constants has a `hostUri` only in Expo Go and expo-dev-client, not in a plain debug build.
const bundleUrl: string | null = NativeModules.SourceCode.getConstants().scriptURL;
const bundlerHostname = bundleUrl?.startsWith('http') ? new URL(bundleUrl).hostname : 'localhost';

/** A debug build finds the server on the computer that serves its bundle. */
export const defaultServerUrl = `http://${bundlerHostname}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 8080}`;
