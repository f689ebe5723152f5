const path = require('node:path');

const { spawnExpo } = require('../scripts/spawnExpo');

const PHONE_PORT = process.env.PHONE_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

// Expo prints its QR code only when it owns the terminal, so the preview's output is piped.
const previewServer = spawnExpo(['start', '--port', PREVIEW_PORT], {
  cwd: __dirname,
  stdio: ['ignore', 'pipe', 'inherit'],
});
const phoneServer = spawnExpo(['start', '--port', PHONE_PORT], { cwd: path.dirname(__dirname) });
const servers = [previewServer, phoneServer];

previewServer.stdout.on('data', (output) => {
  if (output.includes('Waiting on')) {
    console.log(`\nBrowser preview:  http://localhost:${PREVIEW_PORT}`);
    console.log(`With sample data: http://localhost:${PREVIEW_PORT}/?sample=typical\n`);
  }
});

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
