import type { Row } from '../SimulationServer';
import type { Simulation } from '../simulationState';

/** Returns one line for each counterexample. */
export type Invariant = (simulation: Simulation) => string[] | Promise<string[]>;

/** Compares two multisets, so a repeated row is a difference and the order is not. */
export function compareRows(expectedRows: Row[], actualRows: Row[]): string[] {
  const countsByRow = new Map<string, { expected: number; actual: number }>();

  function countRow(row: Row, side: 'expected' | 'actual'): void {
    const key = JSON.stringify(row);
    const counts = countsByRow.get(key) ?? { expected: 0, actual: 0 };
    countsByRow.set(key, { ...counts, [side]: counts[side] + 1 });
  }

  expectedRows.forEach(row => countRow(row, 'expected'));
  actualRows.forEach(row => countRow(row, 'actual'));
  return [...countsByRow]
    .filter(([, { expected, actual }]) => expected !== actual)
    .map(([key, { expected, actual }]) => `${key}: expected ${expected}, found ${actual}`)
    .sort();
}

/** The invariant that `statement` selects exactly the expected rows, which default to none. */
export function expectRows(
  statement: string,
  listExpectedRows: (simulation: Simulation) => Row[] | Promise<Row[]> = () => []
): Invariant {
  return async simulation =>
    compareRows(await listExpectedRows(simulation), await simulation.server.selectRows(statement));
}
