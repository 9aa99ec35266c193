// Usage: node check-release-bundles.mjs <export_directory>
// Fails if a release bundle holds development or test code, and prints the size of each.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const DEVELOPMENT_SOURCE =
  /^\/?(dev|test|e2e|benchmarks)\/|\.test\.|node_modules\/(react-native-web|dishmark-dev)\//;

const exportDirectory = process.argv[2];
const readJson = (path) => JSON.parse(readFileSync(join(exportDirectory, path), 'utf8'));
const formatSize = (paths) =>
  `${(paths.reduce((size, path) => size + statSync(join(exportDirectory, path)).size, 0) / 1e6).toFixed(2)} MB`;

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(
      `The ${platform} source map does not list src/App.tsx, so its paths cannot be checked`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(
    `${platform}: ${sources.length} modules, bundle ${formatSize([bundle])}, assets ${formatSize(assets.map((asset) => asset.path))}`,
  );
}
