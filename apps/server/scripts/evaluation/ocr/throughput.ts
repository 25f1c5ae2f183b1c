import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

/** Measures in a new process, which isolates its memory and, on Linux, is pinned to two cores. */
export async function printThroughput(photoPaths: string[]): Promise<void> {
  const scriptPath = fileURLToPath(new URL('./measure-throughput.ts', import.meta.url));
  const nodeArguments = ['--import', import.meta.resolve('tsx'), scriptPath, ...photoPaths];
  const { stdout } = await (process.platform === 'linux'
    ? promisify(execFile)('taskset', ['-c', '0,1', process.execPath, ...nodeArguments])
    : promisify(execFile)(process.execPath, nodeArguments));
  console.log(stdout.trimEnd());
}
