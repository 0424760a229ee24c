import iconv from 'iconv-lite';
import { readImportFile } from '../../server/import/index.js';
import { importEncodings } from '../../src/domain/orders/importWording.js';

const read = async (rows, savedAs, options) => {
  const text = [
    'Order #,Customer,Origin,Destination,Move Date',
    ...rows.map((row, at) => `${at},${row},2027-03-25`),
  ].join('\r\n');
  const file = await readImportFile(
    'shipments',
    iconv.encode(text, savedAs),
    options,
  );
  return {
    rows: file.rows.map(row =>
      [row.customerName, row.originAddress, row.destAddress].join(),
    ),
    letters: file.reading.letters,
  };
};

const spanish = ['Muñoz', 'Peña', 'Núñez', 'Ibáñez', 'Castañeda'].flatMap(
  last =>
    ['José', 'Ramón', 'Sofía', 'Iñaki'].map(
      first => `${first} ${last},Waco,Buda`,
    ),
);

test.each([
  ['win1252', spanish],
  ['utf16le', spanish],
  ['utf16be', spanish],
  ['utf32le', spanish],
  ['win1251', ['Иван Петров,Москва,Казань']],
  ['win1253', ['Γιώργος Παπαδόπουλος,Αθήνα,Πάτρα']],
  ['win1254', ['Ayşe Yılmaz,İstanbul,Muğla']],
  ['win1255', ['דוד כהן,ירושלים,חיפה']],
  ['win1256', ['محمد علي,القاهرة,دبي']],
  ['shiftjis', ['山田太郎,東京都新宿区,大阪市北区']],
  ['gbk', ['王小明,北京市朝阳区,上海市浦东新区']],
  ['big5', ['陳大文,台北市信義區,高雄市']],
  ['cp949', ['김민수,서울특별시,부산광역시']],
])('%s is read unasked', async (savedAs, rows) => {
  expect((await read(rows, savedAs)).rows).toEqual(rows);
});

test.each([
  ['cp1250', 'Łukasz Wróbel'],
  ['macroman', 'José Muñoz'],
  ['cp850', 'José Muñoz'],
])('a guess at %s is shown, and can be overruled', async (encoding, name) => {
  const rows = [`${name},Waco,Buda`];
  const guess = await read(rows, encoding);
  expect(guess.letters.example).toBe(guess.rows[0].split(',')[0]);
  expect(await read(rows, encoding, { encoding })).toEqual({
    rows,
    letters: { encoding, example: name },
  });
});

test('nothing is asked of UTF-8, or of plain letters', async () => {
  expect((await read(spanish, 'utf8')).letters).toBeUndefined();
  expect((await read(['Lee,Waco,Buda'], 'win1252')).letters).toBeUndefined();
});

test('every encoding on offer can be read', () => {
  expect(Object.keys(importEncodings).every(iconv.encodingExists)).toBe(true);
});
