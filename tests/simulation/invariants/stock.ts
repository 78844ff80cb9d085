import { expectRows, type Invariant } from './compareRows';

export const STOCK_INVARIANTS: Record<string, Invariant> = {
  'each operation moved stock exactly once': expectRows(
    "SELECT branch_id, product_id, type, quantity FROM stock_moves WHERE type NOT IN ('count_adjust', 'cost_adjust')",
    ({ expectedMoves }) => [...expectedMoves.values()].flat()
  ),
  'each counted line is on the server exactly once': expectRows(
    'SELECT branch_id, product_id, counted_quantity FROM stock_count_lines',
    ({ expectedCountLines }) => expectedCountLines
  ),
  'levels equal the sum of moves': expectRows(`
    SELECT branch_id, product_id, quantity, move_sum FROM stock_levels
    FULL JOIN (SELECT branch_id, product_id, sum(quantity) AS move_sum FROM stock_moves GROUP BY 1, 2) AS sums
      USING (branch_id, product_id)
    WHERE quantity IS DISTINCT FROM move_sum`),
  'the moves up to a count sum to its quantity': expectRows(`
    SELECT product_id, counted_at, counted_quantity, move_sum FROM (
      SELECT DISTINCT ON (branch_id, product_id, counted_at) * FROM stock_count_lines
      ORDER BY branch_id, product_id, counted_at, count_id DESC
    ) AS line, LATERAL (
      SELECT sum(quantity) AS move_sum FROM stock_moves
      WHERE branch_id = line.branch_id AND product_id = line.product_id AND occurred_at <= line.counted_at
    ) AS sums WHERE counted_quantity IS DISTINCT FROM move_sum`),
};
