// Starts Expo for a phone and for the browser preview. Arguments go to the phone's `expo start`.

const path = require('node:path');

const { spawnExpo } = require('../scripts/spawnExpo');
const { formatQrCode } = require('./formatQrCode');

const PHONE_PORT = process.env.PHONE_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

function startServer(projectDirectory, args) {
  const server = spawnExpo(['start', ...args], {
    cwd: projectDirectory,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  server.stdout.pipe(process.stdout);
  return server;
}

function waitUntilListening(server) {
  return new Promise((resolve) => {
    server.stdout.on('data', (output) => {
      if (output.includes('Waiting on')) {
        resolve();
      }
    });
  });
}

// spawnExpo runs the CLI in headless mode, where it prints no QR code of its own.
async function printAddresses() {
  const response = await fetch(`http://127.0.0.1:${PHONE_PORT}/_expo/open?platform=ios`);
  const { url: phoneUrl } = await response.json();
  console.log(`\n${formatQrCode(phoneUrl)}\n`);
  console.log(`On a phone:       ${phoneUrl}`);
  console.log(`Browser preview:  http://localhost:${PREVIEW_PORT}`);
  console.log(`With sample data: http://localhost:${PREVIEW_PORT}/?sample=typical`);
  console.log('Ctrl-C stops both servers.\n');
}

const servers = [
  startServer(path.dirname(__dirname), ['--port', PHONE_PORT, ...process.argv.slice(2)]),
  startServer(__dirname, ['--port', PREVIEW_PORT, '--localhost']),
];

function stopServers() {
  for (const server of servers) {
    server.kill();
  }
}

for (const server of servers) {
  server.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopServers();
  });
}
process.on('SIGINT', stopServers);
process.on('SIGTERM', stopServers);

Promise.all(servers.map(waitUntilListening)).then(printAddresses).catch(console.error);
