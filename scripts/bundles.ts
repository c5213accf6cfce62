import { runScript, spawnExpo, succeeded } from './tools';

// The phone bundles catch imports that only the web accepts. Linux on Arm has no Hermes compiler.
const hasHermes = !(process.platform === 'linux' && process.arch === 'arm64');

runScript(() =>
  succeeded(
    spawnExpo([
      ...['export', '--platform', 'ios', '--platform', 'android', '--output-dir', '.cache/native'],
      ...(hasHermes ? [] : ['--no-bytecode']),
    ]),
  ),
);
