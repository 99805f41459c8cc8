import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { ROOT, spawnExpo } from '@/dev/expo';

export const WEB_FOLDER = join(ROOT, 'dev', '.cache', 'web');

const STAMP = join(WEB_FOLDER, 'sources.txt');
const SOURCES = [
  'app',
  'assets',
  'core',
  'src',
  'dev/stand-ins',
  'dev/index.ts',
  'dev/app.config.ts',
  'dev/metro.config.js',
  'package-lock.json',
];
const NOT_BUNDLED = /\.md$|\.test\.tsx?$|node_modules/;

function filesAt(path: string): string[] {
  if (NOT_BUNDLED.test(path)) return [];
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  return readdirSync(join(ROOT, path)).flatMap((name) => filesAt(join(path, name)));
}

/** Exports the dev entry for the web, unless the last export was made from the same sources. */
export default async function exportApp(): Promise<void> {
  const args = ['export', '--platform', 'web', '--output-dir', WEB_FOLDER, '--max-workers', '2'];
  if (!process.env.MINIFY) args.push('--no-minify');

  const hash = createHash('sha1').update(args.join());
  for (const file of SOURCES.flatMap(filesAt)) hash.update(file).update(readFileSync(join(ROOT, file)));
  const sources = hash.digest('hex');
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;

  const expo = spawnExpo(args, { stdio: 'pipe', env: { NODE_ENV: 'production' } });
  const [[code], ...output] = await Promise.all([
    once(expo, 'close'),
    text(expo.stdout!),
    text(expo.stderr!),
  ]);
  if (code !== 0) throw new Error(`The app could not be exported:\n${output.join('\n')}`);
  writeFileSync(STAMP, sources);
}
