const rootConfig = require('../tailwind.config');

module.exports = { ...rootConfig, content: rootConfig.content.map((pattern) => `../${pattern}`) };
