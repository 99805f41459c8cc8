/** The production entry. It hands in no purchase verifier, so plans are not on sale. */
import { exitWith, readSettings } from './settings';
import { startServer } from './start';

async function main(): Promise<void> {
  const server = await startServer({ settings: readSettings(process.env) });
  await new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  await server.close();
}

main().catch(exitWith);
