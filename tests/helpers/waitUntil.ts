import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;

export async function waitUntil(isSatisfied: () => boolean | Promise<boolean>, timeoutMs = 30_000): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (performance.now() > deadline) throw new Error(`${String(isSatisfied)} is false after timeoutMs=${timeoutMs}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
