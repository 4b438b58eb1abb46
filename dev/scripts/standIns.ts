/** A local server that takes the place of an outside service. It listens on loopback only. */
type StandIn = {
  name: string;
  command: string;
  port: number;
  /** The settings that point the Bellside server at this stand-in. */
  serverEnvironment: Record<string, string>;
};

type PortName = 'metro' | 'smtp' | 'inbox' | 'oauth' | 'manikin';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Every port derives from the server's, so that several stacks can run on one computer. */
export function getPorts(serverPort: number): Record<PortName, number> {
  return {
    metro: serverPort + 1,
    smtp: serverPort + 2,
    inbox: serverPort + 3,
    oauth: serverPort + 4,
    manikin: serverPort + 5,
  };
}

/** Returns the stand-ins that `npm run dev` and the Playwright tests start. */
export function listStandIns(serverPort: number): StandIn[] {
  const ports = getPorts(serverPort);
  const providerUrl = `http://${LOOPBACK_ADDRESS}:${ports.oauth}`;
  return [
    {
      name: 'mail',
      command: `maildev --silent --ip ${LOOPBACK_ADDRESS} --smtp ${ports.smtp} --web ${ports.inbox}`,
      port: ports.inbox,
      serverEnvironment: { SMTP_URL: `smtp://${LOOPBACK_ADDRESS}:${ports.smtp}` },
    },
    {
      name: 'oauth',
      command: `tsx dev/oauth/startProvider.ts ${ports.oauth}`,
      port: ports.oauth,
      serverEnvironment: {
        OAUTH_PROVIDER_NAME: 'Demo School',
        OAUTH_CLIENT_ID: 'bellside',
        OAUTH_CLIENT_SECRET: 'development-secret',
        OAUTH_AUTHORIZATION_URL: `${providerUrl}/login`,
        OAUTH_TOKEN_URL: `${providerUrl}/token`,
        OAUTH_USERINFO_URL: `${providerUrl}/userinfo`,
        OAUTH_REDIRECT_URL: `http://${LOOPBACK_ADDRESS}:${serverPort}/api/auth/federated/callback`,
      },
    },
    {
      name: 'manikin',
      command: `tsx dev/simulator/startManikin.ts ${ports.manikin}`,
      port: ports.manikin,
      serverEnvironment: {},
    },
  ];
}

export function getStandInEnvironment(serverPort: number): Record<string, string> {
  return Object.assign({}, ...listStandIns(serverPort).map((standIn) => standIn.serverEnvironment));
}
