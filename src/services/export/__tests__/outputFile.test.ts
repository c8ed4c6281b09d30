import type { Files } from '../files';
import { createFileName, writeOutputFile } from '../outputFile';

test.each([
  ['2027-01-04 Café 🚗', '2027-01-04 Café 🚗.gpx'],
  ['2027-01-04 ../../a\\b: "c"?\n100% #1', '2027-01-04 .. .. a b c 100 1.gpx'],
])('the name %j becomes %j', (baseName, expectedName) => {
  expect(createFileName(baseName, 'gpx')).toBe(expectedName);
});

test('a long name fits the file system limit without splitting a character', () => {
  expect(createFileName(`a${'🚗'.repeat(100)}`, 'backup')).toBe(`a${'🚗'.repeat(59)}.waymeter`);
});

test('a file whose writing fails is closed and deleted', async () => {
  const file = { write: jest.fn(), close: jest.fn(), delete: jest.fn(), share: jest.fn() };
  const files: Files = { createFile: () => file, pickFiles: jest.fn(), deleteTemporaryFiles: jest.fn() };
  const error = new Error('ENOSPC');
  await expect(writeOutputFile(files, 'name', 'csv', () => Promise.reject(error))).rejects.toBe(error);
  expect(file.close).toHaveBeenCalledTimes(1);
  expect(file.delete).toHaveBeenCalledTimes(1);
});
