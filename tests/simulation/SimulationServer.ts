import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { Instant } from '@/shared/utils/dates';

export type Row = readonly (string | number | boolean | null)[];
export type ZatcaMode = 'available' | 'drop_requests' | 'drop_responses';

/** Controls server/dev/simulation/serve.py, which runs the real server on a database of its own. */
export class SimulationServer {
  readonly url: Promise<string>;
  readonly errorLines: string[] = [];
  private readonly supervisor = spawn('poetry', ['--quiet', 'run', 'python', '-m', 'dev.simulation.serve'], {
    cwd: path.join(__dirname, '../../server'),
  });
  private readonly exit = once(this.supervisor, 'close');
  private readonly outputLines = createInterface(this.supervisor.stdout)[Symbol.asyncIterator]();
  private clockOffsetMs = 0;

  constructor() {
    createInterface(this.supervisor.stderr).on('line', line => this.errorLines.push(line));
    this.url = this.readLine();
  }

  getTime(): Instant {
    return Date.now() + this.clockOffsetMs;
  }

  async advanceTime(durationMs: number): Promise<void> {
    await this.runCommand('set_clock_offset', this.clockOffsetMs + durationMs);
    this.clockOffsetMs += durationMs;
  }

  /** Sends SIGKILL to the process of the API and the reporting worker, and starts another. */
  restartProcess(): Promise<void> {
    return this.runCommand('restart_server');
  }

  writeDump(dumpPath: string): Promise<void> {
    return this.runCommand('write_dump', dumpPath);
  }

  restoreDump(dumpPath: string): Promise<void> {
    return this.runCommand('restore_dump', dumpPath);
  }

  setZatcaMode(mode: ZatcaMode): Promise<void> {
    return this.runCommand('set_zatca_mode', mode);
  }

  listAcceptedDocuments(): Promise<[documentId: string, invoiceHash: string][]> {
    return this.runCommand('list_accepted_documents');
  }

  /** `statement` refers to a parameter as `%(name)s`. NUMERIC, UUID and date values are returned as strings. */
  selectRows<Result extends Row = Row>(statement: string, parameters: Record<string, string> = {}): Promise<Result[]> {
    return this.runCommand('select_rows', statement, parameters);
  }

  /** Also drops the database. */
  async stopProcesses(): Promise<void> {
    this.supervisor.stdin.end();
    await this.exit;
  }

  private async runCommand<Result>(name: string, ...commandArguments: unknown[]): Promise<Result> {
    this.supervisor.stdin.write(`${JSON.stringify([name, ...commandArguments])}\n`);
    return JSON.parse(await this.readLine()) as Result;
  }

  private async readLine(): Promise<string> {
    const line = await this.outputLines.next();
    if (!line.done) return line.value;
    await this.exit;
    throw new Error(`The server exited with status ${this.supervisor.exitCode}:\n${this.errorLines.join('\n')}`);
  }
}
