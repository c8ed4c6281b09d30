import { readFileSync, writeFileSync } from 'node:fs';

import { openNodeConnection } from '../../../dev/node/openNodeConnection';
import { createTemporaryPath } from '../../../test/helpers/temporaryDirectory';
import { createDatabase } from '../database';
import { NewerSchemaError } from '../migrations/applyMigrations';

async function openDatabase(path = createTemporaryPath('waymeter.db')) {
  const database = createDatabase(() => openNodeConnection(path));
  await database.open();
  await database.write((transaction) => transaction.execute('CREATE TABLE IF NOT EXISTS items (name TEXT)'));
  return database;
}

const insertItem = (transaction, name) => transaction.run('INSERT INTO items VALUES (?)', [name]);

async function insertItemAndFail(transaction) {
  await insertItem(transaction, 'rolled back');
  throw new Error('failed');
}

it('enables write-ahead logging and foreign keys', async () => {
  const database = await openDatabase();

  expect(await database.getAll('PRAGMA journal_mode')).toEqual([{ journal_mode: 'wal' }]);
  expect(await database.getAll('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

it('keeps the data when the file is opened again', async () => {
  const path = createTemporaryPath('waymeter.db');
  const database = await openDatabase(path);
  await database.write((transaction) => insertItem(transaction, 'kept'));
  await database.close();

  expect(await (await openDatabase(path)).getAll('SELECT name FROM items')).toEqual([{ name: 'kept' }]);
});

it('rolls back a failed write without affecting an overlapping one', async () => {
  const database = await openDatabase();

  await Promise.allSettled([
    database.write(insertItemAndFail),
    database.write((transaction) => insertItem(transaction, 'kept')),
  ]);

  expect(await database.getAll('SELECT name FROM items')).toEqual([{ name: 'kept' }]);
});

it('never lets a read see an uncommitted row', async () => {
  const database = await openDatabase();
  let read;

  const write = database.write(async (transaction) => {
    await insertItem(transaction, 'rolled back');
    read = database.getAll('SELECT name FROM items');
    throw new Error('failed');
  });

  await expect(write).rejects.toThrow('failed');
  expect(await read).toEqual([]);
});

it('refuses a file from a newer release', async () => {
  const path = createTemporaryPath('waymeter.db');
  const database = await openDatabase(path);
  await database.write((transaction) => transaction.execute('PRAGMA user_version = 999'));
  await database.close();

  await expect(database.open()).rejects.toThrow(NewerSchemaError);
});

it('leaves a damaged file unchanged', async () => {
  const path = createTemporaryPath('waymeter.db');
  const content = 'not a database '.repeat(100);
  writeFileSync(path, content);

  await expect(openDatabase(path)).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });
  expect(readFileSync(path, 'utf8')).toBe(content);
});
