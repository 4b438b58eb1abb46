import { parseJoinInput } from '../joinInput';

test.each([
  [' abcd-2345 ', { code: 'abcd2345' }],
  ['https://bellside.example/join?code=ABCD2345', { code: 'ABCD2345' }],
  ['bellside://join?code=ABCD2345', { code: 'ABCD2345' }],
  [
    'Join Year 2 on Bellside: https://bellside.example/join?from=chat&code=ABCD2345.',
    { code: 'ABCD2345' },
  ],
  ['https://bellside.example/join?token=0a1b', { token: '0a1b' }],
  ['https://menu.example/?code=ABCD2345', null],
  ['ABCD234', null],
])('parses %j', (text, expectedRequest) => {
  expect(parseJoinInput(text)).toEqual(expectedRequest);
});
