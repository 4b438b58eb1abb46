import { getSignedInPath } from '../linkPath';

test.each([
  ['bellside://join/ABCD2345', '/join/ABCD2345'],
  ['bellside:///join?code=ABCD2345', '/join?code=ABCD2345'],
  ['https://school.example/sounds/s3-gallop', '/sounds/s3-gallop'],
  ['exp://192.168.1.5:8081/--/account', '/account'],
  ['https://school.example//other.example/page', '/other.example/page'],
  ['https://school.example/', null],
  ['https://school.example/sign-up/', null],
  ['bellside://', null],
  ['bellside://join:code', null],
])('%s opens %s after sign-in', (linkUrl, expectedPath) => {
  expect(getSignedInPath(linkUrl)).toBe(expectedPath);
});
