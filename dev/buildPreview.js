const { runExpoExport } = require('../scripts/spawnExpo');

runExpoExport(['--platform', 'web'], { cwd: __dirname });
