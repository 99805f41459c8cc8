/** The production entries, run as the operator runs them: each in a process of its own. */
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { createScratchDatabase, runSql } from '@/dev/database';
import { startMailCatcher } from '@/dev/mail-catcher';

import { TestApi } from './server-client';

type Environment = Record<string, string>;

export interface Command {
  process: ChildProcess;
  /** Both streams, so far. */
  output(): string;
  exitCode: Promise<number | null>;
}

export type ServerProcess = TestApi & Command;

/** A command sees only the settings that it is given. */
export function runCommand(program: string, args: string[], settings: Environment): Command {
  const basics = { PATH: process.env.PATH, HOME: process.env.HOME, NODE_ENV: process.env.NODE_ENV };
  const child = spawn(program, args, { env: { ...basics, ...settings } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  return { process: child, output: () => output, exitCode: once(child, 'close').then(([code]) => code) };
}

/** The address from a server's first log line. */
export function listeningUrl(command: Command): Promise<string> {
  return new Promise((resolve, reject) => {
    command.process.stdout?.on('data', function look() {
      const url = /"url":"(.+?)"/.exec(command.output())?.[1];
      if (!url) return;
      command.process.stdout?.off('data', look);
      resolve(url);
    });
    void command.exitCode.then(() => reject(new Error(`The server exited: ${command.output()}`)));
  });
}

/** A scratch database and a mail catcher, on which any number of server processes can be started. */
export async function startDeployment() {
  const database = await createScratchDatabase();
  const mail = await startMailCatcher();
  const commands: Command[] = [];
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: mail.url,
    MAIL_FROM: 'tillslate@example.com',
    PUBLIC_URL: 'https://books.example.com',
    HOST: '127.0.0.1',
    PORT: '0',
    DATABASE_POOL_SIZE: process.env.DATABASE_POOL_SIZE ?? '4',
  };

  return {
    settings,
    sql: <Row extends object>(text: string, values?: unknown[]) => runSql<Row>(database.url, text, values),
    async startServer(overrides: Environment = {}): Promise<ServerProcess> {
      const args = ['--import', 'tsx', 'server/main.ts'];
      const command = runCommand(process.execPath, args, { ...settings, ...overrides });
      commands.push(command);
      return Object.assign(new TestApi(await listeningUrl(command), mail.mails), command);
    },
    async close() {
      for (const command of commands) command.process.kill('SIGKILL');
      await Promise.all(commands.map((command) => command.exitCode));
      await Promise.all([mail.close(), database.drop()]);
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;
