import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

import { runScript, spawnExpo } from './tools';
import { readConfig } from '../server/config';
import { listen } from '../server/listen';

/** The usual port, or any free one if that is taken. */
const freePort = async (usual: number): Promise<number> => {
  const probe = createServer().listen(usual, 'localhost');
  try {
    await once(probe, 'listening');
  } catch (error) {
    if (usual === 0) throw error;
    return freePort(0);
  }
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
};

const lanAddress = (): string => {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new Error('--lan needs a network connection.');
  return found.address;
};

runScript(async () => {
  const onLan = process.argv.includes('--lan');
  const host = onLan ? lanAddress() : '127.0.0.1';
  const appPort = await freePort(8081);
  const appOrigins = [...new Set(['localhost', '127.0.0.1', host])].map(
    (name) => `http://${name}:${appPort}`,
  );
  const backend = await listen(
    readConfig({
      ...process.env,
      HOST: host,
      PORT: process.env.PORT ?? String(await freePort(8787)),
      ALLOWED_ORIGINS: appOrigins.join(),
    }),
  );

  console.log(`
  In a browser:  ${appOrigins[0]}
  On a phone:    ${onLan ? `exp://${host}:${appPort}` : 'npm start -- --lan'} (see docs/phone.md)
  Backend:       ${backend.url} (${backend.summary})
`);

  const expo = spawnExpo(['start', '--port', String(appPort), ...(onLan ? [] : ['--localhost'])], {
    EXPO_PUBLIC_BACKEND_URL: backend.url,
    // A phone needs Expo's QR code and keys.
    ...(onLan ? { EXPO_UNSTABLE_HEADLESS: '0' } : {}),
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [code] = await once(expo, 'exit');
  process.exit(code ?? 0);
});
