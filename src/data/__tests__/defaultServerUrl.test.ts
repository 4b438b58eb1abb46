function loadDefaultServerUrl(scriptURL) {
  jest.resetModules();
  const { SourceCode } = jest.requireActual('react-native').NativeModules;
  jest.spyOn(SourceCode, 'getConstants').mockReturnValue({ scriptURL });
  return jest.requireActual('../defaultServerUrl').defaultServerUrl;
}

test('a debug build uses the host that serves its bundle', () => {
  expect(loadDefaultServerUrl('http://192.168.1.20:8081/index.bundle?platform=ios')).toBe(
    'http://192.168.1.20:8080',
  );
});

test('the name of an embedded bundle is not a host', () => {
  expect(loadDefaultServerUrl('assets://index.android.bundle')).toBe('http://localhost:8080');
});
