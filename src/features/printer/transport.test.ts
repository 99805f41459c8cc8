import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { closeConnection, writeSegment } from './transport';

function createConnection(acknowledged: boolean) {
  return {
    acknowledged,
    pieceSize: 20,
    write: vi.fn(async (_chunk: Uint8Array) => undefined),
    disconnect: vi.fn(async () => undefined),
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("a segment is split at the connection's chunk size", async () => {
  const connection = createConnection(true);

  void writeSegment(connection, { bytes: new Uint8Array(50), rowCount: 0 });
  await vi.runAllTimersAsync();

  expect(connection.write.mock.calls.map(([chunk]) => chunk.length)).toEqual([20, 20, 10]);
});

test('unacknowledged writes are 20 ms apart', async () => {
  const connection = createConnection(false);

  void writeSegment(connection, { bytes: new Uint8Array(100), rowCount: 0 });
  await vi.advanceTimersByTimeAsync(39);

  expect(connection.write).toHaveBeenCalledTimes(2);
});

test('a fast link waits until the printer has had time to print the segment', async () => {
  const onWritten = vi.fn();
  void writeSegment(createConnection(true), { bytes: new Uint8Array(1), rowCount: 128 }).then(onWritten);

  await vi.advanceTimersByTimeAsync(319);
  expect(onWritten).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(onWritten).toHaveBeenCalled();
});

test('a write that is never acknowledged times out', async () => {
  const connection = createConnection(true);
  connection.write.mockReturnValue(new Promise(() => undefined));

  const failure = writeSegment(connection, { bytes: new Uint8Array(1), rowCount: 0 }).catch(String);
  await vi.runAllTimersAsync();

  expect(await failure).toContain('timeoutMs=15000');
});

test('an unacknowledged connection drains before it disconnects', async () => {
  const connection = createConnection(false);
  void closeConnection(connection);

  await vi.advanceTimersByTimeAsync(499);
  expect(connection.disconnect).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(connection.disconnect).toHaveBeenCalled();
});
