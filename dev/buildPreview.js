const { runExpo } = require('../scripts/spawnExpo');

runExpo(['export', '--platform', 'web'], { cwd: __dirname });
