import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

/** Runs the operator's command `name` on the database of `environment`. */
export function runCommand(environment, name, ...commandArguments) {
  const commandPath = fileURLToPath(new URL(`../../src/commands/${name}.ts`, import.meta.url));
  const env = { ...process.env, DATABASE_URL: environment.variables.DATABASE_URL };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', commandPath, ...commandArguments],
      { env },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}
