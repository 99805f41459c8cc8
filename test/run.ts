/** `npm test`: every suite, or those named, as in `npm test -- node native`. Its last line has the count. */
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findChromium } from '@/dev/chromium';
import { createScratchDatabase } from '@/dev/database';

interface Count {
  passed: number;
  failed: number;
}

interface Suite {
  /** The arguments for Node that run it, leaving a JSON report in a file. */
  command(reportFile: string): string[];
  count(report: string): Count;
}

function jestCount(report: string): Count {
  const { numPassedTests, numFailedTests } = JSON.parse(report);
  return { passed: numPassedTests, failed: numFailedTests };
}

const SUITES: Record<string, Suite> = {
  node: {
    command: (file) => [
      'node_modules/vitest/vitest.mjs',
      'run',
      '--reporter=default',
      '--reporter=json',
      `--outputFile.json=${file}`,
    ],
    count: jestCount,
  },
  native: {
    command: (file) => ['node_modules/jest/bin/jest.js', '--json', `--outputFile=${file}`],
    count: jestCount,
  },
  browser: {
    command: () => ['node_modules/@playwright/test/cli.js', 'test', '--reporter=list,json'],
    count(report) {
      const { expected, unexpected, flaky } = JSON.parse(report).stats;
      return { passed: expected, failed: unexpected + flaky };
    },
  },
};

function runSuite(suite: Suite): Count {
  const folder = mkdtempSync(join(tmpdir(), 'tillslate-test-'));
  const file = join(folder, 'report.json');
  const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: file };
  const { status } = spawnSync(process.execPath, suite.command(file), { stdio: 'inherit', env });
  const count = existsSync(file) ? suite.count(readFileSync(file, 'utf8')) : { passed: 0, failed: 0 };
  rmSync(folder, { recursive: true });
  // A suite can fail outside any test: in its set-up, or in a file that does not load.
  return status === 0 ? count : { ...count, failed: Math.max(1, count.failed) };
}

async function runSuites(names: string[]): Promise<Count[]> {
  const unknown = names.find((name) => !Object.hasOwn(SUITES, name));
  if (unknown)
    throw new Error(`There is no suite called ${unknown}: choose from ${Object.keys(SUITES).join(', ')}.`);
  findChromium();
  await (await createScratchDatabase()).drop();
  return Object.entries(SUITES).flatMap(([name, suite]) =>
    names.length === 0 || names.includes(name) ? runSuite(suite) : [],
  );
}

async function main(): Promise<void> {
  const counts = await runSuites(process.argv.slice(2)).catch(({ message }: Error) => {
    console.error(message);
    return [{ passed: 0, failed: 1 }];
  });
  const total = (outcome: keyof Count): number => counts.reduce((sum, count) => sum + count[outcome], 0);
  console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
  process.exitCode = total('failed') > 0 ? 1 : 0;
}

void main();
