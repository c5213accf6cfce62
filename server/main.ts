#!/usr/bin/env node
import { join } from 'node:path';

import { readConfig } from './config';
import { listen } from './listen';

const USAGE = `Usage: supplement-tracker

Serves the web app and its backend at HOST (127.0.0.1) and PORT (8787).
It takes no arguments. docs/backend.md lists the environment variables.`;

const main = async (args: readonly string[]): Promise<void> => {
  if (args.some((arg) => arg === '--help' || arg === '-h')) return console.log(USAGE);
  if (args.length > 0) throw new Error(USAGE);
  const { url, summary } = await listen(readConfig(process.env), join(__dirname, 'web'));
  console.log(`Supplement Tracker is at ${url} (${summary})`);
};

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
