import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

/** Starts the real server, with the fake ZATCA, on a free loopback port and a temporary database. */
export async function startTemporaryServer({ hasDemoStore = false } = {}): Promise<RunningServer> {
  const commandArguments = ['run', 'python', '-m', 'dev.serve_temporary', ...(hasDemoStore ? ['--demo'] : [])];
  const server = spawn('poetry', commandArguments, { cwd: SERVER_DIRECTORY, stdio: ['ignore', 'pipe', 'inherit'] });
  const exit = once(server, 'exit');
  const output = createInterface(server.stdout);
  const [url] = (await Promise.race([once(output, 'line'), exit.then(() => [])])) as string[];
  if (!url) throw new Error(`The server exited with status ${server.exitCode} before it printed its URL`);
  output.on('line', line => console.log(`[server] ${line}`));
  return {
    url,
    async stop() {
      server.kill();
      await exit;
    },
  };
}
