import Constants from 'expo-constants';

const bundlerHostname = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;

/** A debug build finds the server on the computer that serves its bundle. */
export const defaultServerUrl = `http://${bundlerHostname}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 8080}`;
