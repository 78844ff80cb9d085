import type { Simulation } from '../simulationState';
import type { Invariant } from './compareRows';
import { DEVICE_INVARIANTS } from './devices';
import { REPORT_INVARIANTS } from './reports';
import { SALE_INVARIANTS } from './sales';
import { STOCK_INVARIANTS } from './stock';

export interface Violation {
  invariant: string;
  details: string[];
}

const INVARIANTS: Record<string, Invariant> = {
  ...SALE_INVARIANTS,
  ...STOCK_INVARIANTS,
  ...DEVICE_INVARIANTS,
  ...REPORT_INVARIANTS,
  'a sync cycle fails only with a transient error': ({ devices }) => devices.flatMap(device => device.syncErrors),
  'no response has a 5xx status': ({ network }) => network.serverErrors,
  'the server logs no error': ({ server }) => server.errorLines,
};

export async function findViolations(simulation: Simulation): Promise<Violation[]> {
  const violations: Violation[] = [];
  for (const [invariant, listCounterexamples] of Object.entries(INVARIANTS)) {
    try {
      const details = await listCounterexamples(simulation);
      if (details.length > 0) violations.push({ invariant, details });
    } catch (error) {
      violations.push({ invariant, details: [String(error)] });
    }
  }
  return violations;
}
