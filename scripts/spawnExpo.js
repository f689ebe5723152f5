const { spawn } = require('node:child_process');
const { once } = require('node:events');
const os = require('node:os');

// The Expo CLI sends no telemetry, needs no internet and downloads no DevTools shell.
const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };

function spawnExpo(args, { cwd, stdio = 'inherit' }) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    stdio,
    env: { ...EXPO_ENVIRONMENT, ...process.env },
  });
}

async function runExpo(args, options) {
  const [exitCode] = await once(spawnExpo(args, options), 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo ${args.join(' ')} exited with code ${exitCode}`);
  }
}

// By default, Metro starts only one worker on two cores.
function runExpoExport(args, options) {
  return runExpo(['export', '--max-workers', String(os.availableParallelism()), ...args], options);
}

module.exports = { spawnExpo, runExpo, runExpoExport };
