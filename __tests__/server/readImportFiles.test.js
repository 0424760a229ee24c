import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { ImportError } from '../../server/import/readError.js';
import { readLoadFile } from '../../server/import/readLoads.js';
import { readShipmentFile } from '../../server/import/readShipments.js';
import { MAX_IMPORT_BYTES } from '../../src/domain/limits.js';

const HEADER = 'Order #,Customer,Origin,Destination,Move Date';
const file = (...lines) => Buffer.from(lines.join('\n'));
const dated = (...dates) =>
  file(HEADER, ...dates.map((date, at) => `${at},Lee,Waco,Buda,"${date}"`));
const datesOf = (...args) => readShipmentFile(...args).map(row => row.moveDate);

function refusal(read) {
  try {
    read();
  } catch (error) {
    expect(error).toBeInstanceOf(ImportError);
    return error;
  }
  throw new Error('The file was accepted');
}

test('a table reads the same however it was saved', () => {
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
  fc.assert(
    fc.property(saving, ({ order, encoding, title, ...dialect }) => {
      const table = [headers, [], Object.values(row)].map(cells =>
        order.map(at => cells[at]),
      );
      const text = [...title, Papa.unparse(table, dialect), 'Total 1'].join(
        dialect.newline,
      );
      const rows = readShipmentFile(
        iconv.encode(text, encoding, { addBOM: true }),
      );
      expect(rows).toEqual([row]);
      expect(rows[0].line).toBe(title.length + 3);
    }),
    { seed: 1 },
  );
});

test('names and addresses may be spread over columns', () => {
  const rows = readShipmentFile(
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
      notes: '',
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
])('%j is 5 September 2027', date => {
  expect(datesOf(dated(date))).toEqual(['2027-09-05']);
});

test('one clear date settles the order of day and month for the file', () => {
  expect(datesOf(dated('03/04/2027', '3/25/27'))).toEqual([
    '2027-03-04',
    '2027-03-25',
  ]);
  expect(datesOf(dated('03.04.07', '25.03.2027'))).toEqual([
    '2007-04-03',
    '2027-03-25',
  ]);
  expect(datesOf(dated('4/4/2027'))).toEqual(['2027-04-04']);
});

test('the order is asked for when the file cannot tell', () => {
  const unclear = dated('2027-03-25', '03/04/2027');
  expect(refusal(() => readShipmentFile(unclear))).toMatchObject({
    code: 'date_order',
    problems: [{ line: 3 }],
  });
  expect(datesOf(unclear, { dateOrder: 'dmy' })[1]).toBe('2027-04-03');
  expect(datesOf(unclear, { dateOrder: 'mdy' })[1]).toBe('2027-03-04');
});

test('every bad row is named by line and cause', () => {
  const { code, problems } = refusal(() =>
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

test('a repeated row or header is read once', () => {
  const row = '1,Lee,Waco,Buda,2027-03-25';
  expect(readShipmentFile(file(HEADER, row, HEADER, row))).toHaveLength(1);
});

test.each([
  ['too_large', /20 MB/, Buffer.alloc(MAX_IMPORT_BYTES + 1)],
  ['not_text', /Save As/, Buffer.from('PK\x03\x04\x14\0\x06\0\x08\0 workbook')],
  ['no_header', /No header row/, file('')],
  ['no_header', /"Move Date"/, file('Order #,Customer,From,To', '1,a,b,c')],
  ['no_header', /Two columns/, file(`${HEADER},customer`)],
  ['no_rows', /no rows/, file(HEADER)],
  ['bad_rows', /one way/, dated('25/03/2027', '03/25/2027')],
])('%s: %s', (code, message, buffer) => {
  expect(refusal(() => readShipmentFile(buffer))).toMatchObject({
    code,
    message: expect.stringMatching(message),
  });
});

test('loads need only a number', () => {
  const loads = file(
    'Load',
    'Load No;Load ID;Driver E-mail;From;To;Pickup Date',
    '0045;x1;Dana@example.com;Austin, TX;Waco, TX;25.03.2027',
    '0046;;;;;',
  );
  expect(readLoadFile(loads)).toEqual([
    {
      loadId: 'x1',
      loadNumber: '0045',
      driverEmail: 'dana@example.com',
      origin: 'Austin, TX',
      destination: 'Waco, TX',
      pickupDate: '2027-03-25',
    },
    { loadId: '0046', loadNumber: '0046' },
  ]);
  expect(
    refusal(() => readLoadFile(file('Load #,Driver', '1,Dana'))).message,
  ).toMatch(/Line 2.*"Dana" is not an e-mail/);
});

test('a failed formula is not taken for a name', () => {
  const failed = file(HEADER, '1,#N/A,Waco,Buda,2027-03-25');
  expect(refusal(() => readShipmentFile(failed)).message).toBe(
    'Line 2: Customer: The spreadsheet saved the error #N/A. Correct its formula.',
  );
});

test('more lines than a spreadsheet holds are refused, though empty', () => {
  const endless = file(HEADER, '\n'.repeat(1100001));
  expect(refusal(() => readShipmentFile(endless)).code).toBe('too_large');
});
