import type { SimulatedDevice } from '../SimulatedDevice';
import type { Row } from '../SimulationServer';
import { compareRows, type Invariant } from './compareRows';

function selectDeviceRows({ app }: SimulatedDevice, statement: string): Row[] {
  return app.platform.sqlite.prepareSync(statement).executeForRawResultSync([]).getAllSync() as Row[];
}

/** The invariant that `deviceStatement` selects on each device what `serverStatement` selects for that device. */
function expectEqualRows(deviceStatement: string, serverStatement: string): Invariant {
  return async ({ server, devices }) => {
    const details: string[] = [];
    for (const [index, device] of devices.entries()) {
      const serverRows = await server.selectRows(serverStatement, { device_id: device.id, branch_id: device.branchId });
      const differences = compareRows(serverRows, selectDeviceRows(device, deviceStatement));
      details.push(...differences.map(difference => `device ${index}: ${difference}`));
    }
    return details;
  };
}

export const DEVICE_INVARIANTS: Record<string, Invariant> = {
  'each device is still signed in': ({ devices }) =>
    devices.flatMap(({ app }, index) => (app.session.findLogin() ? [] : `device ${index} has no login`)),
  'each record is acknowledged': ({ devices }) =>
    compareRows(
      [],
      devices.flatMap(device =>
        selectDeviceRows(device, "SELECT type, status, error_message FROM outbox WHERE status <> 'acknowledged'")
      )
    ),
  'each record was applied exactly once': expectEqualRows(
    "SELECT seq FROM sqlite_sequence WHERE name = 'outbox'",
    'SELECT count(*) FROM processed_records WHERE device_id = %(device_id)s AND error_code IS NULL'
  ),
  'devices agree with the server on the end of the chain': expectEqualRows(
    'SELECT last_icv, last_invoice_hash, 0 FROM signing_chains',
    "SELECT last_icv, last_invoice_hash, gap_count FROM csids WHERE device_id = %(device_id)s AND type = 'production'"
  ),
  'devices agree with the server on documents': expectEqualRows(
    'SELECT invoice_number, id, invoice_hash, zatca_state, is_replaced FROM documents',
    `SELECT invoice_number, id, invoice_hash, state, is_replaced::int
    FROM documents JOIN submissions ON document_id = id WHERE documents.device_id = %(device_id)s`
  ),
  'devices agree with the server on products': expectEqualRows(
    'SELECT id, name_ar, name_en, sell_mode FROM products',
    'SELECT id, name_ar, name_en, sell_mode FROM products'
  ),
  'devices agree with the server on prices': expectEqualRows(
    'SELECT product_id, scope, price FROM product_prices',
    `SELECT id, 'store', (100 * price)::int FROM products
    UNION ALL SELECT product_id, scope, (100 * price)::int FROM branch_prices WHERE branch_id = %(branch_id)s`
  ),
  'devices agree with the server on stock levels': expectEqualRows(
    'SELECT product_id, quantity, average_cost FROM stock_levels',
    'SELECT product_id, (1000 * quantity)::bigint, (100 * average_cost)::bigint FROM stock_levels WHERE branch_id = %(branch_id)s'
  ),
  'devices agree with the server on purchases': expectEqualRows(
    'SELECT purchases.id, status, product_id, quantity FROM purchases LEFT JOIN purchase_lines ON purchase_id = purchases.id',
    `SELECT purchases.id, status, product_id, (1000 * quantity)::int
    FROM purchases LEFT JOIN purchase_lines ON purchase_id = purchases.id
    WHERE branch_id = %(branch_id)s AND status <> 'deleted'`
  ),
  'devices agree with the server on branches': expectEqualRows(
    'SELECT id, street FROM branches',
    'SELECT id, street FROM branches'
  ),
};
