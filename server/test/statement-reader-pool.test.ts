import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { CSV_TYPE } from '@bekal/core/documents/limits';
import { describe, expect, test } from 'vitest';
import { createReaderPool } from '../src/features/statements/reader/reader-pool';
import { createCsv, readFixture } from './support/statements';

const TOO_COMPLEX = { problem: { code: 'statement_too_complex' } };

function createRequest(rowCount) {
  const { content } = createCsv(['Date,Amount'].concat(Array(rowCount).fill('04/03/2026,-900')));
  return { content, mimeType: CSV_TYPE };
}

describe('the reader pool', () => {
  test('stops a file at the time limit', async () => {
    expect(await createReaderPool({ timeoutMs: 1 })(createRequest(90_000))).toEqual(TOO_COMPLEX);
  });

  test('stops a file at the memory limit, and reads the next in a new process', async () => {
    const readFile = createReaderPool({ processCount: 1, maxMemoryBytes: 200 * 1024 * 1024 });
    const oversizedRequest = { content: Buffer.alloc(120 * 1024 * 1024, 'a'), mimeType: CSV_TYPE };
    expect(await readFile(oversizedRequest)).toEqual(TOO_COMPLEX);
    expect((await readFile(createRequest(1))).summary.rowCount).toBe(1);
  });

  test('answers queued files in turn, and refuses those past the length of the queue', async () => {
    const readFile = createReaderPool({ processCount: 1, maxQueueLength: 2 });
    const outcomes = await Promise.allSettled(
      [1, 2, 3, 4].map((rowCount) => readFile(createRequest(rowCount))),
    );
    expect(outcomes.slice(0, 2).map(({ value }) => value.summary.rowCount)).toEqual([1, 2]);
    expect(outcomes.at(-1).reason.refusal.code).toBe('statement_reader_busy');
  });
});

describe('the statement command', () => {
  function runCommand(...commandArguments) {
    const commandPath = fileURLToPath(new URL('../src/commands/statement.ts', import.meta.url));
    const INIT_CWD = fileURLToPath(new URL('fixtures/statements', import.meta.url));
    return promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', commandPath, ...commandArguments],
      { env: { INIT_CWD } },
    );
  }

  test('prints the report of a locked PDF and exits', async () => {
    const expected = JSON.parse(readFixture('expected.json').content)['mandiri-locked.pdf'];
    const { stdout } = await runCommand('mandiri-locked.pdf', '--password', expected.password);
    expect(JSON.parse(stdout)).toEqual(expected);
  });

  test('fails with the cause for an unreadable file', async () => {
    await expect(runCommand('expected.json')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No transaction table was found'),
    });
  });
});
