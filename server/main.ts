/** The production entry. It hands in no purchase verifier, so plans are not on sale. */
import { exitWith, readSettings } from './settings';
import { startServer } from './start';

async function main(): Promise<void> {
  // The handlers stay, because a terminal and npm each pass on the same Ctrl-C.
  const signalled = new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  const server = await startServer({ settings: readSettings(process.env) });
  await signalled;
  await server.close();
}

main().catch(exitWith);
