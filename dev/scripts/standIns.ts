/** A local server that takes the place of an outside service. It listens on loopback only. */
type StandIn = {
  name: string;
  command: string;
  port: number;
  /** The settings that point the Bellside server at this stand-in. */
  serverEnvironment: Record<string, string>;
};

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Every port derives from the server's, so that several stacks can run on one computer. */
export function getPorts(serverPort: number): Record<'metro' | 'smtp' | 'inbox', number> {
  return {
    metro: serverPort + 1,
    smtp: serverPort + 2,
    inbox: serverPort + 3,
  };
}

/** Returns the stand-ins that `npm run dev` and the Playwright tests start. */
export function listStandIns(serverPort: number): StandIn[] {
  const ports = getPorts(serverPort);
  return [
    {
      name: 'mail',
      command: `maildev --silent --ip ${LOOPBACK_ADDRESS} --smtp ${ports.smtp} --web ${ports.inbox}`,
      port: ports.inbox,
      serverEnvironment: { SMTP_URL: `smtp://${LOOPBACK_ADDRESS}:${ports.smtp}` },
    },
  ];
}

export function getStandInEnvironment(serverPort: number): Record<string, string> {
  return Object.assign({}, ...listStandIns(serverPort).map((standIn) => standIn.serverEnvironment));
}
