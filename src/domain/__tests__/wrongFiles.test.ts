import { Buffer } from 'node:buffer';

import { buildData } from '../../../test/builders';
import { previewImport, readBackup } from '../../../test/fileHelpers';
import { t } from '../../../test/translate';
import { formatFileError } from '../files/FileError';
import { readFileText } from '../files/fileText';

const PHOTO = Buffer.from('ffd8ffe000104a464946', 'hex');
const WORKBOOK = Buffer.from('504b0304140006000800', 'hex');
const BACKUP = { format: 'tuckaway-backup', version: 1, createdAt: 0, ...buildData(), records: [] };

function getErrorMessage(promise) {
  return promise.then(
    () => 'accepted',
    (error) => formatFileError(error, t),
  );
}

test.each([
  ['a photo', PHOTO, /photo or a workbook/],
  ['a workbook', WORKBOOK, /save it as CSV UTF-8/],
  [
    'Windows-1252 text',
    Buffer.from('Date,Amount,Memo\n2026-03-25,5,Café', 'latin1'),
    /Save it as CSV UTF-8/,
  ],
  ['an empty file', ' \n', /empty/],
  ['prose', 'Dear diary\nNothing happened', /No rows with a date and an amount/],
  ['only headings', 'Date,Amount\n', /headings but no records/],
  [
    'an unclosed quote',
    'Date,Amount,Memo\n2026-03-24,5,x\n2026-03-25,5,"a\n2026-03-26,5,b',
    /Line 3 has a quotation mark/,
  ],
  ['a Tuckaway backup', JSON.stringify(BACKUP), /Restore a backup/],
  ['other JSON', '{"a":1}', /isn't a CSV file or a GreenStash backup/],
])('Import names what is wrong with %s', async (_name, content, expected) => {
  expect(await getErrorMessage(previewImport(content))).toMatch(expected);
});

test.each([
  ['a CSV file', 'Date,Amount\n2026-03-25,5', /use Import/],
  ['a cut-off backup', JSON.stringify(BACKUP).slice(0, -20), /cut off/],
  ['a newer backup', JSON.stringify({ ...BACKUP, version: 2 }), /newer Tuckaway/],
  [
    'an invalid field',
    JSON.stringify(BACKUP).replace('"USD"', '"???"'),
    /damaged at “goals.0.currency”/,
  ],
  ['a missing reference', JSON.stringify({ ...BACKUP, goals: [] }), /damaged at “settings”/],
])('Restore names what is wrong with %s', async (_name, content, expected) => {
  expect(await getErrorMessage(readBackup(content))).toMatch(expected);
});

test('a file over the limit is refused without being read', async () => {
  const readBytes = jest.fn();
  expect(await getErrorMessage(readFileText({ sizeBytes: 250_000_001, readBytes }))).toMatch(
    /limit of 250 MB/,
  );
  expect(readBytes).not.toHaveBeenCalled();
});
