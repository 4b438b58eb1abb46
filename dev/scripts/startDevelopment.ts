import { concurrently } from 'concurrently';

import { requireDatabaseUrl } from './databaseUrl';
import { getPorts, getStandInEnvironment, listStandIns, LOOPBACK_ADDRESS } from './standIns';

const serverPort = Number(process.env.PORT ?? 8080);
const ports = getPorts(serverPort);
const appUrl = `http://localhost:${ports.metro}`;

async function startDevelopment(): Promise<void> {
  requireDatabaseUrl();

  // Built first, so that the app never opens before there is a server to answer it.
  await concurrently([{ command: 'cargo build --bin bellside-dev', cwd: 'server' }], { raw: true })
    .result;

  console.log(
    `\nApp:        ${appUrl}\nAPI:        http://localhost:${serverPort}/api\nMail inbox: http://${LOOPBACK_ADDRESS}:${ports.inbox}\nManikin:    ${LOOPBACK_ADDRESS}:${ports.manikin}\n`,
  );

  await concurrently(
    [
      {
        command: 'cargo run --quiet --bin bellside-dev',
        cwd: 'server',
        env: {
          PORT: serverPort,
          PUBLIC_URL: process.env.PUBLIC_URL ?? appUrl,
          ...getStandInEnvironment(serverPort),
        },
      },
      {
        command: `expo start --port ${ports.metro}`,
        cwd: 'dev',
        env: { EXPO_PUBLIC_SERVER_PORT: serverPort },
      },
      ...listStandIns(serverPort),
    ],
    // Raw output keeps Expo's keyboard shortcuts and QR code.
    { raw: true, killOthersOn: ['failure', 'success'] },
  ).result;
}

// The process that failed has already printed the reason.
startDevelopment().catch(() => process.exit(1));
