import { getDocumentAsync } from 'expo-document-picker';

import { pickRosterFile } from '../roster/pickRosterFile';

const mockReadBytes = jest.fn();
const mockDelete = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: () => mockReadBytes(uri), delete: () => mockDelete(uri) })),
}));

const asset = { uri: 'file:///cache/roster.txt', name: 'roster.txt', size: 100 };

beforeEach(() => {
  mockReadBytes.mockReset();
  mockDelete.mockReset();
});

test('reads a UTF-16 file by its URI', async () => {
  const text = '\uFEFFName\tEmail\nJosé Sample\tjose@example.edu\n';
  mockReadBytes.mockResolvedValue(new Uint8Array(Buffer.from(text, 'utf16le')));
  getDocumentAsync.mockResolvedValue({ assets: [asset] });

  const { roster } = await pickRosterFile();

  expect(mockReadBytes).toHaveBeenCalledWith('file:///cache/roster.txt');
  expect(JSON.stringify(roster)).toContain('José Sample');
});

test('deletes the cached copy after reading it', async () => {
  mockReadBytes.mockResolvedValue(new Uint8Array());
  getDocumentAsync.mockResolvedValue({ assets: [asset] });

  await pickRosterFile();

  expect(mockDelete).toHaveBeenCalledWith('file:///cache/roster.txt');
});

test('does not read an oversized file', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ ...asset, size: 500_000_000 }] });

  await pickRosterFile();

  expect(mockReadBytes).not.toHaveBeenCalled();
});

test('deletes the cached copy of an oversized file', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ ...asset, size: 500_000_000 }] });

  await pickRosterFile();

  expect(mockDelete).toHaveBeenCalledWith('file:///cache/roster.txt');
});

test('resolves to null when the picker is canceled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickRosterFile()).toBeNull();
});
