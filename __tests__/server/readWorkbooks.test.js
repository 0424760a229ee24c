import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/node';
import { readImportFile } from '../../server/import/index.js';
import { MAX_IMPORT_BYTES } from '../../src/domain/limits.js';

const HEADER = ['Order #', 'Customer', 'Origin', 'Destination', 'Move Date'];
const SHEET = 'xl/worksheets/sheet1.xml';
const MARCH_4 = {
  value: new Date('2027-03-04T23:30Z'),
  format: 'dd/mm/yy hh:mm',
};

const order = number => [number, 'José Núñez', 'Waco', 'Buda', MARCH_4];

const workbook = sheets =>
  writeWorkbook(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })),
  ).toBuffer();

const rewrite = (bytes, part, from, to) => {
  const parts = unzipSync(bytes);
  const text = strFromU8(parts[part]);
  expect(text).toMatch(from);
  parts[part] = strToU8(text.replace(from, to));
  return Buffer.from(zipSync(parts));
};

const read = async (bytes, options) =>
  readImportFile('shipments', await bytes, options);

test('cells read as the spreadsheet shows them, and dates as dates', async () => {
  const { rows, problems, reading } = await read(
    workbook({
      March: [
        ['Orders for March'],
        [],
        [...HEADER, 'Origin Zip', 'Phone', 'Reference', 'Price'],
        [
          ...order({ value: 123, format: '000000' }),
          { value: 2110, format: '00000' },
          { value: 2695550142, format: '[<=9999999]###-####;(###) ###-####' },
          { value: 204471000123, format: '#,##0.00' },
          1200.5,
        ],
      ],
    }),
  );
  expect(problems).toEqual([]);
  expect(rows).toEqual([
    {
      line: 4,
      number: '000123',
      customerName: 'José Núñez',
      originAddress: 'Waco, 02110',
      destAddress: 'Buda',
      moveDate: '2027-03-04',
      phone: '(269) 555-0142',
      reference: '204471000123',
    },
  ]);
  expect(reading.columns.at(-1)).toEqual({
    header: 'Price',
    field: null,
    example: '1200.5',
  });
});

test('a workbook that counts days from 1904 keeps its dates', async () => {
  const bytes = await workbook({ A: [HEADER, order('1')] });
  const mac = rewrite(
    bytes,
    'xl/workbook.xml',
    /<workbookPr\s*\/>/,
    '<workbookPr date1904="1"/>',
  );
  expect((await read(mac)).rows[0].moveDate).toBe('2031-03-05');
});

test('a date merged down over two orders belongs to both', async () => {
  const { rows } = await read(
    workbook({
      A: [
        HEADER,
        ['1', 'Lee', 'Waco', 'Buda', { ...MARCH_4, rowSpan: 2 }],
        ['2', 'Kim', 'Waco', 'Buda', null],
      ],
    }),
  );
  expect(rows.map(row => row.moveDate)).toEqual(['2027-03-04', '2027-03-04']);
});

test('the first sheet of orders is read unless another is chosen', async () => {
  const bytes = workbook({
    Cover: [['Exported by dispatch']],
    March: [HEADER, order('1')],
    April: [HEADER, order('2')],
  });
  expect((await read(bytes)).reading).toMatchObject({
    sheet: 'March',
    sheets: ['Cover', 'March', 'April'],
  });
  expect((await read(bytes, { sheet: 'April' })).rows[0].number).toBe('2');
  await expect(read(bytes, { sheet: 'May' })).rejects.toThrow(/no sheet "May"/);
});

test('a rounded number and a formula with no result are bad rows', async () => {
  const { problems } = await read(
    workbook({
      A: [
        HEADER,
        order(2044710001230000),
        order({ type: 'Formula', value: 'B2&"x"' }),
      ],
    }),
  );
  expect(problems).toEqual([
    { line: 2, message: expect.stringMatching(/shortened/) },
    { line: 3, message: expect.stringMatching(/Order #.*formula/) },
  ]);
});

test('a stray cell in the far corner costs nothing', async () => {
  const bytes = await workbook({ A: [HEADER, order('1')] });
  const corner =
    '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
  expect(
    (await read(rewrite(bytes, SHEET, '</sheetData>', corner))).rows,
  ).toHaveLength(1);
});

test('a workbook that swells past the limit is refused', async () => {
  const swelling = zipSync(
    { [SHEET]: new Uint8Array(MAX_IMPORT_BYTES + 1) },
    { level: 1 },
  );
  await expect(read(Buffer.from(swelling))).rejects.toMatchObject({
    code: 'too_large',
  });
});
