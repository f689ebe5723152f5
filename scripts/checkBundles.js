// Exports the iOS and Android bundles, and fails if one has development code or lacks its styles.

const assert = require('node:assert');
const fs = require('node:fs');
const path = require('node:path');

const { runExpoExport } = require('./spawnExpo');

const PROJECT_DIRECTORY = path.dirname(__dirname);
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench|scripts)\//;
// NativeWind compiles each class to an object key. Components contain only the class name.
const COMPILED_STYLE_PATTERN = /["']bg-background["']:/;

function readBundleFile(platform, extension) {
  const directory = path.join(PROJECT_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileName = fs.readdirSync(directory).find((name) => name.endsWith(extension));
  return fs.readFileSync(path.join(directory, fileName), 'utf8');
}

function checkBundle(platform) {
  const { sources } = JSON.parse(readBundleFile(platform, '.map'));
  assert(sources.includes('/App.jsx'), `${platform} source map has no project-relative paths`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert(developmentSources.length === 0, `${platform} bundle contains ${developmentSources}`);
  assert(
    COMPILED_STYLE_PATTERN.test(readBundleFile(platform, '.js')),
    `${platform} bundle has no compiled NativeWind styles`,
  );
  console.log(`${platform} bundle: ${sources.length} modules, styles present, no development code`);
}

async function checkBundles() {
  await runExpoExport(['--no-bytecode', '--no-minify', '--source-maps'], {
    cwd: PROJECT_DIRECTORY,
  });
  PLATFORMS.forEach(checkBundle);
}

checkBundles();
