import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { t } from '../../src/domain/language/index.js';
import { fileError } from './readError.js';

// Given Windows-1250 or 1257 too, the library takes a list of Spanish names for
// Polish or Latvian. An admin can choose those.
const DETECTED = [
  ...['utf-8', 'utf-16-le', 'utf-16-be', 'utf-32-le', 'utf-32-be'],
  ...['cp1251', 'cp1252', 'cp1253', 'cp1254', 'cp1255', 'cp1256', 'cp874'],
  ...['cp932', 'cp949', 'gb18030', 'big5hkscs', 'koi8-r'],
];

const NOT_ASCII = /[\u0080-\uffff]/;
const EXAMPLE_REACH = 30;

function findExample(text) {
  const at = text.search(NOT_ASCII);
  return text
    .slice(Math.max(0, at - EXAMPLE_REACH), at + EXAMPLE_REACH)
    .split(/[",;\t\r\n]/)
    .find(cell => NOT_ASCII.test(cell));
}

/**
 * A file's `text`. When its encoding was chosen, or is a guess that affects a
 * letter, `letters` has that `encoding` and an `example` to judge it by.
 */
export function decodeText(bytes, chosen) {
  const encoding =
    chosen ??
    chardet.detect(bytes, {
      maxBytes: bytes.length + 1,
      includeEncodings: DETECTED,
      compatNames: false,
    }).encoding;
  if (!encoding) {
    throw fileError(
      'not_text',
      t(
        'This is not an .xlsx, CSV or TSV file. In the spreadsheet, use Save As and choose .xlsx or CSV UTF-8.',
      ),
    );
  }
  const text = iconv.decode(bytes, encoding);
  const example = (chosen || !encoding.startsWith('utf')) && findExample(text);
  return { text, letters: example ? { encoding, example } : undefined };
}
