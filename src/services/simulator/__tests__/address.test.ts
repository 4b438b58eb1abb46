import { parseAddress, parsePairingCode } from '../address';

test.each([
  ['192.168.1.40', '192.168.1.40:8765'],
  [' 192.168.1.40:9000 ', '192.168.1.40:9000'],
  ['Bay-3.local', 'bay-3.local:8765'],
  ['ws://bay-3.local:81/', 'bay-3.local:81'],
])('reads %j as %s', (text, expected) => {
  expect(parseAddress(text)).toBe(expected);
});

test.each(['', 'bay 3', '192.168.1', '192.168.1.400', 'bay:0', 'bay:70000', 'https://bay', '..'])(
  'refuses %j',
  (text) => {
    expect(parseAddress(text)).toBeNull();
  },
);

test('a pairing code needs the ws scheme', () => {
  expect(parsePairingCode('HEART234')).toBeNull();
  expect(parsePairingCode('ws://192.168.1.40')).toBe('192.168.1.40:8765');
});
