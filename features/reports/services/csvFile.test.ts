import Papa from 'papaparse';

import { buildCsvFile } from './csvFile';

function exportCell(cell: string): string | undefined {
  const { bytes } = buildCsvFile({ name: 'report', rows: [[cell, 1]] });
  return Papa.parse<string[]>(new TextDecoder().decode(bytes), { delimiter: ',' }).data[0]?.[0];
}

test('starts with the UTF-8 byte order mark', () => {
  expect([...buildCsvFile({ name: 'report', rows: [['a']] }).bytes]).toEqual([0xef, 0xbb, 0xbf, 0x61]);
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1', ' =1', '=1\n+1', '-1\n+1', '＝1'])('keeps %j as text', cell => {
  expect(exportCell(cell)).toBe(`'${cell}`);
});

test.each(['-5.00', '-2.000', 'طماطم', 'Dates, "Ajwa"\n1 kg'])('leaves %j unchanged', cell => {
  expect(exportCell(cell)).toBe(cell);
});

test('names the file after the branch, without path characters', () => {
  expect(buildCsvFile({ name: 'sales', rows: [] }, '../فرع العليا/2').name).toBe('sales_فرع-العليا-2.csv');
});
