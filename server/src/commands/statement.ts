import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { formatRefusal } from '@bekal/core/refusals/refusal';
import { detectMimeType } from '../features/documents/file-access';
import { readInSubprocess } from '../features/statements/reader/reader-pool';
import { createSupportReport } from '../features/statements/support-report';
import { runProgram, UsageError } from '../platform/program';

const USAGE = 'Usage: npm run -s statement -- <file> [--password <password>]';

function parseCommandLine(): { filePaths: string[]; password?: string } {
  try {
    const { positionals, values } = parseArgs({
      allowPositionals: true,
      options: { password: { type: 'string' } },
    });
    return { filePaths: positionals, password: values.password };
  } catch {
    throw new UsageError(USAGE);
  }
}

await runProgram(async () => {
  const { filePaths, password } = parseCommandLine();
  const [filePath] = filePaths;
  if (!filePath || filePaths.length > 1) throw new UsageError(USAGE);

  // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
  const content = await readFile(resolve(process.env.INIT_CWD ?? '', filePath)).catch(
    (error: Error) => {
      throw new UsageError(error.message);
    },
  );
  const result = await readInSubprocess({
    content,
    password,
    mimeType: await detectMimeType(content),
  });
  if ('problem' in result) throw new UsageError(formatRefusal(result.problem, 'en'));
  console.log(JSON.stringify(createSupportReport(result, password), null, 2));
});
