import { openNodeSqlite } from '@/dev/standIns/nodeSqlite';
import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import type { SqliteConnection } from '@/shared/database/SqliteConnection';
import { addProduct } from '@/tests/helpers/selling';

import { addToCart } from './cartEditing';
import { completeSale } from './completeSale';
import { getReceipt } from './receipt';

let device: ActiveDevice;
let sqlite: SqliteConnection;
let cartId: string;
let statementsUntilFailure: number;

function injectFailure<Parameter, Result>(execute: (parameter: Parameter) => Result) {
  return (parameter: Parameter) => {
    if (statementsUntilFailure-- === 0) throw new Error('disk I/O error');
    return execute(parameter);
  };
}

function createFailingConnection(): SqliteConnection {
  return {
    ...sqlite,
    execSync: injectFailure(sql => sqlite.execSync(sql)),
    prepareSync(sql) {
      const statement = sqlite.prepareSync(sql);
      return {
        ...statement,
        executeSync: injectFailure(values => statement.executeSync(values)),
        executeForRawResultSync: injectFailure(values => statement.executeForRawResultSync(values)),
      };
    },
  };
}

function selectRows<Row>(sql: string): Row[] {
  return sqlite.prepareSync(sql).executeForRawResultSync([]).getAllSync() as Row[];
}

function dumpTables(): unknown[] {
  const names = selectRows<[string]>("select name from sqlite_schema where type = 'table'");
  return names.map(([name]) => selectRows(`select * from ${name}`));
}

/** Makes one attempt for each fault index until the sale completes. Returns what each failed attempt left. */
function collectFailures(setFault: (index: number) => void): { message: string; tables: unknown[] }[] {
  const payments = [{ method: 'cash' as const, amount: 17_00, tendered: 20_00, cardReference: null }];
  const failures = [];
  while (failures.length < 100) {
    setFault(failures.length);
    try {
      completeSale(device, { cartId, cashierId: device.actor.actorId, payments });
      break;
    } catch (error) {
      failures.push({ message: (error as Error).message, tables: dumpTables() });
    }
  }
  statementsUntilFailure = Infinity;
  return failures;
}

function failStatement(index: number): void {
  statementsUntilFailure = index;
}

function limitFreePages(freePageCount: number): void {
  const [pageCount] = selectRows<[number]>('pragma page_count')[0]!;
  sqlite.execSync(`pragma max_page_count = ${pageCount + freePageCount}`);
}

beforeEach(async () => {
  statementsUntilFailure = Infinity;
  sqlite = openNodeSqlite();
  device = await createOfflineDevice({ platform: { sqlite: createFailingConnection() } });
  addToCart(device, addProduct(device), 1000);
  cartId = addToCart(device, addProduct(device), 1000).id;
});

describe.each([
  ['a failure at each statement', failStatement, 'disk I/O error'],
  ['a disk that is full at each page', limitFreePages, 'database or disk is full'],
])('%s', (_name, setFault, message) => {
  test('leaves the cart and every other table as they were', () => {
    const tables = dumpTables();
    const failures = collectFailures(setFault);
    expect(failures.length).toBeGreaterThan(2);
    expect(failures).toEqual(failures.map(() => ({ message, tables })));
  });

  test('is followed by a sale with the first invoice number', () => {
    collectFailures(setFault);
    expect(getReceipt(device.database, cartId).document).toMatchObject({ icv: 1, invoiceNumber: 'TEST-000001' });
  });
});
