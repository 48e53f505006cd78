import { apiAddress } from './address';

function addressIn(build, setting) {
  jest.replaceProperty(globalThis, '__DEV__', build === 'development');
  jest.replaceProperty(process.env, 'EXPO_PUBLIC_API_URL', setting);
  return apiAddress();
}

afterEach(() => jest.restoreAllMocks());

test.each(['http://api.example.com', 'HTTP://api.example.com', 'api.example.com', ''])(
  'a release build refuses "%s"',
  (setting) => expect(() => addressIn('release', setting)).toThrow('https://'),
);

test('a release build takes https, as people paste it', () => {
  expect(addressIn('release', ' https://api.example.com/ ')).toBe('https://api.example.com');
});

test('a development build may use the local network', () => {
  expect(addressIn('development', 'http://laptop.test:4000')).toBe('http://laptop.test:4000');
});
