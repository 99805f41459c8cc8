/** Fails if the production export in the given folder holds anything from dev/ or test/. It reads the source maps. */
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from './expo';

const NOT_FOR_PHONES = /^(dev|test|bench|server)\/|\.test\.tsx?$/;
const ENTRY = 'src/app.tsx';

/** The project's own files in one platform's bundles, as paths from the root. */
function ownSources(folder: string): string[] {
  const maps = readdirSync(folder).filter((name) => name.endsWith('.map'));
  return maps
    .flatMap((name): string[] => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources)
    .map((source) => (source.startsWith(`${ROOT}/`) ? source.slice(ROOT.length) : source).replace(/^\//, ''))
    .filter((source) => !source.includes('node_modules/'));
}

for (const platform of ['android', 'ios']) {
  const sources = ownSources(join(process.argv[2] ?? 'dist', '_expo/static/js', platform));
  const faults = sources
    .filter((source) => NOT_FOR_PHONES.test(source))
    .map((source) => `it holds ${source}`);
  if (!sources.includes(ENTRY)) faults.push(`its source map does not list ${ENTRY}, so it proves nothing`);
  console.log(
    `The ${platform} bundle: ${faults.join('; ') || `${sources.length} of our files, and no tooling`}.`,
  );
  if (faults.length > 0) process.exitCode = 1;
}
