import { Worker } from 'node:worker_threads';
import { readStatementFile, type ReadRequest, type ReadResult } from './read-file';

// V8's heap limit does not count buffers, which is what a compression bomb fills. A thread can
// watch the whole process even while the main thread is busy.
const MEMORY_WATCHDOG = `
  const maxBytes = Number(process.argv.at(-1));
  setInterval(() => process.memoryUsage.rss() > maxBytes && process.kill(process.pid, 'SIGKILL'), 50);
`;

function sendMessage(message: 'ready' | ReadResult | Error): void {
  process.send?.(message);
}

new Worker(MEMORY_WATCHDOG, { eval: true, execArgv: [], argv: process.argv.slice(2) }).unref();
process.on('disconnect', () => process.exit());
process.on('message', (request: ReadRequest) => {
  readStatementFile(request).then(sendMessage, sendMessage);
});
sendMessage('ready');
