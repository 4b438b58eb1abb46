const serverUrl = new URL(window.location.origin);
serverUrl.port = process.env.EXPO_PUBLIC_SERVER_PORT ?? serverUrl.port;

/** The server serves the exported app. Under Metro, it listens on another port of the same host. */
export const defaultServerUrl = serverUrl.origin;
