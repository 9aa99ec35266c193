const releaseConfig = require('../app.config');

/** Relative paths in the release config start at the repository root, one directory up. */
const rebasedConfig = JSON.parse(JSON.stringify(releaseConfig), (_key, value) =>
  typeof value === 'string' && value.startsWith('./') ? `.${value}` : value,
);

module.exports = { ...rebasedConfig, platforms: ['ios', 'android', 'web'] };
