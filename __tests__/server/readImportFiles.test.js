import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { layouts, readImportFile } from '../../server/import/index.js';
import { ImportError, throwProblems } from '../../server/import/readError.js';
import { MAX_IMPORT_BYTES } from '../../src/domain/limits.js';
import { importColumns } from '../../src/domain/orders/importWording.js';

const HEADER = 'Order #,Customer,Origin,Destination,Move Date';
const file = (...lines) => Buffer.from(lines.join('\n'));
const dated = (...dates) =>
  file(HEADER, ...dates.map((date, at) => `${at},Lee,Waco,Buda,"${date}"`));

const readRows = kind => async (bytes, options) => {
  const read = await readImportFile(kind, bytes, options);
  throwProblems(read);
  return read.rows;
};
const readShipmentFile = readRows('shipments');
const readLoadFile = readRows('loads');
const datesOf = async (...args) =>
  (await readShipmentFile(...args)).map(row => row.moveDate);

async function refusal(read) {
  const error = await read().catch(caught => caught);
  expect(error).toBeInstanceOf(ImportError);
  return error;
}

test('a table reads the same however it was saved', async () => {
  const row = {
    number: '000123',
    customerName: 'José Núñez',
    originAddress: '12 Oak St, Austin, TX',
    destAddress: '8 Hill Dr\nCañon City, CO',
    moveDate: '2027-03-25',
    notes: 'Gate code "12"; ring first',
  };
  const headers = [
    'ORDER NO.',
    'customer_name',
    'Address (Origin)',
    'DESTADDRESS',
    'Move Date (local)',
    'Comments',
  ];
  const saving = fc.record({
    order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 }),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    encoding: fc.constantFrom('utf8', 'utf16le', 'utf16be', 'win1252'),
    title: fc.subarray(['sep=;', 'Orders, March', '', ',,,']),
  });
  await fc.assert(
    fc.asyncProperty(saving, async ({ order, encoding, title, ...dialect }) => {
      const table = [headers, [], Object.values(row)].map(cells =>
        order.map(at => cells[at]),
      );
      const text = [...title, Papa.unparse(table, dialect), 'Total 1'].join(
        dialect.newline,
      );
      const rows = await readShipmentFile(
        iconv.encode(text, encoding, { addBOM: true }),
      );
      expect(rows).toEqual([{ ...row, line: title.length + 3 }]);
    }),
    { seed: 1 },
  );
});

test('names and addresses may be spread over columns', async () => {
  const rows = await readShipmentFile(
    file(
      'Job No,First Name,Last Name,Pickup Street,Pickup City,Pickup State,Pickup ZIP,To City,Load Date,Phone,BOL #,Assigned To',
      '="007",Ann,Lee,1 Bay St,Boston,MA,2110,Waco,2027-03-25,555-0142,B-9,A@example.com; b@example.com',
    ),
  );
  expect(rows).toEqual([
    {
      number: '007',
      customerName: 'Ann Lee',
      originAddress: '1 Bay St, Boston, MA 02110',
      destAddress: 'Waco',
      moveDate: '2027-03-25',
      line: 2,
      phone: '555-0142',
      reference: 'B-9',
      assignedTo: ['a@example.com', 'b@example.com'],
    },
  ]);
});

test.each([
  '2027-09-05',
  '2027/9/5',
  '20270905',
  '2027-09-05T23:30:00-06:00',
  '5-Sep-27',
  '05SEP2027',
  'Sept. 5th, 2027',
  'Sunday, September 5, 2027 9:00 AM',
  '5 September 2027',
  '46635',
  '46635.75',
])('%j is 5 September 2027', async date => {
  expect(await datesOf(dated(date))).toEqual(['2027-09-05']);
});

test('one clear date settles the order of day and month for the file', async () => {
  expect(await datesOf(dated('03/04/2027', '3/25/27'))).toEqual([
    '2027-03-04',
    '2027-03-25',
  ]);
  expect(await datesOf(dated('03.04.07', '25.03.2027'))).toEqual([
    '2007-04-03',
    '2027-03-25',
  ]);
  expect(await datesOf(dated('4/4/2027'))).toEqual(['2027-04-04']);
});

test('the order is asked for when the file cannot tell', async () => {
  const unclear = dated('2027-03-25', '03/04/2027');
  expect(await refusal(() => readShipmentFile(unclear))).toMatchObject({
    code: 'date_order',
    problems: [{ line: 3 }],
  });
  expect((await datesOf(unclear, { dateOrder: 'dmy' }))[1]).toBe('2027-04-03');
  expect((await datesOf(unclear, { dateOrder: 'mdy' }))[1]).toBe('2027-03-04');
});

test('every bad row is named by line and cause', async () => {
  const { code, problems } = await refusal(() =>
    readShipmentFile(
      file(
        HEADER,
        '1,Lee,"1 Elm St\nWaco",Buda,2027-03-25',
        '2,,Waco,Buda,2027-03-25',
        '3,Lee,Waco,Buda,2027-02-30',
        '4,Lee,1 Elm St, Waco,Buda,2027-03-25',
        '1,Kim,Waco,Buda,2027-03-25',
        '2.04471E+11,Lee,Waco,Buda,2027-03-25',
        `5,${'x'.repeat(201)},Waco,Buda,2027-03-25`,
        '6,"Lee,Waco,Buda,2027-03-25',
      ),
    ),
  );
  expect(code).toBe('bad_rows');
  expect(problems).toEqual(
    [
      /Customer.*empty/,
      /2027-02-30/,
      /6 cells/,
      /also on line 2/,
      /shortened/,
      /at most 200/,
      /quotation mark/,
    ].map((cause, at) => ({
      line: at + 4,
      message: expect.stringMatching(cause),
    })),
  );
});

test('a repeated row or header is read once', async () => {
  const row = '1,Lee,Waco,Buda,2027-03-25';
  expect(await readShipmentFile(file(HEADER, row, HEADER, row))).toHaveLength(
    1,
  );
});

test.each([
  ['too_large', /20 MB/, Buffer.alloc(MAX_IMPORT_BYTES + 1)],
  ['not_text', /Save As/, Buffer.from('PK\x03\x04\x14\0\x06\0\x08\0 workbook')],
  [
    'not_text',
    /Save As/,
    Buffer.from(
      '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\0\0\0\0\0\0>\0\x03\0',
      'latin1',
    ),
  ],
  ['no_header', /No header row/, file('')],
  ['no_header', /"Move Date"/, file('Order #,Customer,From,To', '1,a,b,c')],
  ['no_header', /Two columns/, file(`${HEADER},customer`)],
  ['no_rows', /no rows/, file(HEADER)],
  ['bad_rows', /one way/, dated('25/03/2027', '03/25/2027')],
])('%s: %s', async (code, message, buffer) => {
  expect(await refusal(() => readShipmentFile(buffer))).toMatchObject({
    code,
    message: expect.stringMatching(message),
  });
});

test('loads need only a number', async () => {
  const loads = file(
    'Load',
    'Load No;Load ID;Driver E-mail;From;To;Pickup Date',
    '0045;x1;Dana@example.com;Austin, TX;Waco, TX;25.03.2027',
    '0046;;;;;',
  );
  expect(await readLoadFile(loads)).toEqual([
    {
      line: 3,
      loadId: 'x1',
      loadNumber: '0045',
      driverEmail: 'dana@example.com',
      origin: 'Austin, TX',
      destination: 'Waco, TX',
      pickupDate: '2027-03-25',
    },
    { line: 4, loadId: '0046', loadNumber: '0046' },
  ]);
  expect(
    (await refusal(() => readLoadFile(file('Load #,Driver', '1,Dana'))))
      .message,
  ).toMatch(/Line 2.*"Dana" is not an e-mail/);
});

test('a failed formula is not taken for a name', async () => {
  const failed = file(HEADER, '1,#N/A,Waco,Buda,2027-03-25');
  expect((await refusal(() => readShipmentFile(failed))).message).toBe(
    'Line 2: Customer: The spreadsheet saved the error #N/A. Correct its formula.',
  );
});

test('more lines than a spreadsheet holds are refused, though empty', async () => {
  const endless = file(HEADER, '\n'.repeat(1100001));
  expect((await refusal(() => readShipmentFile(endless))).code).toBe(
    'too_large',
  );
});

test.each([
  [['2/3/2027', '2/5/2027', '22/7/2027'], /"22\/7\/2027" on line 4.*slip/],
  [['2/3/2027', '22/7/2027', '22/7/2027'], /slip/],
  [['2/3/2027', '2/5/2027', '7/22/2027'], /slip/],
  [['2/3/2027', '3/25/2027', '25/3/2027'], /cannot be told apart/],
  [['2/3/2027', '31/2/2027'], /cannot be told apart/],
])('%j is too thin to settle the order', async (dates, message) => {
  expect(await refusal(() => readShipmentFile(dated(...dates)))).toMatchObject({
    code: 'date_order',
    message: expect.stringMatching(message),
  });
});

test('once the order is given, the slip is a bad row', async () => {
  const slipped = dated('2/3/2027', '2/5/2027', '22/7/2027');
  const { problems } = await refusal(() =>
    readShipmentFile(slipped, { dateOrder: 'mdy' }),
  );
  expect(problems).toEqual([
    { line: 4, message: expect.stringMatching(/22.7.2027" has the day first/) },
  ]);
});

test.each([
  [['2/3/2027', '22/7/2027', '23/7/2027'], 'dmy', '2027-03-02'],
  [['2/3/2027', '7/22/2027'], 'mdy', '2027-02-03'],
  [['2027-02-03'], null, '2027-02-03'],
])('the reading says how %j was read', async (dates, order, date) => {
  const { reading } = await readImportFile('shipments', dated(...dates));
  expect(reading.dates).toEqual({ order, example: { text: dates[0], date } });
});

test('an accent far down a long file is read in either encoding', async () => {
  const rows = Array.from(
    { length: 9000 },
    (_, at) => `${at},Lee,Waco,Buda,2027-03-25`,
  );
  const text = [HEADER, ...rows, 'x,José O’Brien,Waco,Buda,2027-03-25'].join(
    '\n',
  );
  for (const encoding of ['utf8', 'win1252']) {
    const read = await readShipmentFile(iconv.encode(text, encoding));
    expect(read.at(-1).customerName).toBe('José O’Brien');
  }
});

test('a thousand bad rows all come at once', async () => {
  const bad = dated(...Array(1000).fill('soon'));
  expect((await refusal(() => readShipmentFile(bad))).problems).toHaveLength(
    1000,
  );
});

describe('columns', () => {
  const foreign = file(
    'Aufträge',
    'Auftrag,Kunde,Von,Nach,Tag,Notes,Notes,',
    '7,Lee,Waco,Buda,2027-03-25,old,new,spare',
  );
  const columns = {
    Auftrag: 'number',
    Kunde: 'customerName',
    Von: 'originStreet',
    Nach: 'destStreet',
    Tag: 'moveDate',
  };

  test('that are not recognised are listed, each under a name of its own', async () => {
    const { code, reading } = await refusal(() => readShipmentFile(foreign));
    expect(code).toBe('no_header');
    expect(reading.columns.slice(4)).toEqual([
      { header: 'Tag', field: null, example: '2027-03-25' },
      { header: 'Notes', field: 'notes', example: 'old' },
      { header: 'Notes (column 7)', field: null, example: 'new' },
      { header: 'Column 8', field: null, example: 'spare' },
    ]);
  });

  test('can be chosen, or ignored', async () => {
    const read = async more =>
      (
        await readShipmentFile(foreign, { columns: { ...columns, ...more } })
      )[0];
    expect(await read({ 'Notes (column 7)': 'notes' })).toMatchObject({
      number: '7',
      customerName: 'Lee',
      notes: 'new',
    });
    expect(
      await read({ Notes: null, 'Notes (column 7)': null }),
    ).not.toHaveProperty('notes');
    await expect(read({ Notes: 'price' })).rejects.toThrow(/"price"/);
  });

  test.each(Object.keys(layouts))('of %s all have a label to choose', kind => {
    expect(Object.keys(importColumns[kind])).toEqual(
      Object.keys(layouts[kind].columns),
    );
  });
});
