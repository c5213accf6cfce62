import { serve } from '@hono/node-server';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { sandboxVerifier } from './advisor/entitlement';
import { createRelay } from './advisor/relay';
import { createStandIn } from './advisor/standIn';
import { createApp } from './app';
import type { Config } from './config';
import { createNameIndex } from './meds/nameIndex';
import { readRxNorm } from './meds/rxNorm';
import { STAND_IN_NAMES } from './meds/standIn';

export type Listening = {
  readonly url: string;
  readonly port: number;
  /** Says which parts are real and which are stand-ins. */
  readonly summary: string;
  readonly close: () => void;
};

export const listen = async (config: Config, webRoot?: string): Promise<Listening> => {
  const { HOST, PORT, MODEL_URL, MODEL_NAME, RXNORM_FILE } = config;
  const names = RXNORM_FILE ? await readRxNorm(RXNORM_FILE) : STAND_IN_NAMES;
  const advisor =
    MODEL_URL && MODEL_NAME ? createRelay(MODEL_URL, MODEL_NAME, config) : createStandIn(config);
  const app = createApp({
    config,
    advisor,
    verifier: sandboxVerifier,
    names: createNameIndex(names),
    webRoot,
  });

  const server = serve({ fetch: app.fetch, hostname: HOST, port: PORT }) as Server;
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://${HOST.includes(':') ? `[${HOST}]` : HOST}:${port}`,
    port,
    summary:
      `advisor: ${MODEL_NAME ?? `stand-in (${config.STAND_IN_MODE})`}; ` +
      `medication names: ${names.length} from ${RXNORM_FILE ? 'RxNorm' : 'the stand-in list'}`,
    close: () => server.close().closeAllConnections(),
  };
};
