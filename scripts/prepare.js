// npm runs "prepare" when it packs this package, when it installs it from git, and after every
// install in a checkout. Only the first two need the build.
const { execSync } = require('node:child_process');
const { relative } = require('node:path');

const isInCheckout = !relative('.', process.env.INIT_CWD ?? '.').startsWith('..');

if (process.env.npm_command === 'pack' || !isInCheckout) {
  // To standard error, since `npm pack` prints the file's name on standard output.
  execSync('npm run build', {
    stdio: ['ignore', 2, 2],
    env: { ...process.env, INIT_CWD: process.cwd() },
  });
}
