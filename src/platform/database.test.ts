import { openDatabaseSync } from 'expo-sqlite';
import { openDatabase } from './database';

const mockConnection = { execSync: jest.fn(), runSync: jest.fn(), getAllSync: jest.fn() };
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn(() => mockConnection) }));

test('the database file is opened with a write-ahead log', () => {
  openDatabase();

  expect(openDatabaseSync).toHaveBeenCalledWith('ridgetine.db');
  expect(mockConnection.execSync).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
});

test('values are bound as parameters', () => {
  openDatabase().runStatement('INSERT INTO points (name) VALUES (?)', ["Bob's stand"]);

  expect(mockConnection.runSync.mock.lastCall[1]).toEqual(["Bob's stand"]);
});

test('a query returns its rows', () => {
  mockConnection.getAllSync.mockReturnValue([{ name: 'Camp' }]);

  expect(openDatabase().selectRows('SELECT name FROM points')).toEqual([{ name: 'Camp' }]);
});
