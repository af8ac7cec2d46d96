jest.mock('expo/metro-config', () => ({getDefaultConfig: () => ({})}));

function loadMetroConfig(environment) {
  jest.replaceProperty(process, 'env', environment);
  jest.isolateModules(() => jest.requireActual('../../../metro.config'));
}

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  'fails a release build whose API address is %j',
  apiUrl => {
    expect(() => loadMetroConfig({NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl})).toThrow(
      'EXPO_PUBLIC_API_URL must be an https URL',
    );
  },
);

it('accepts a release build with an https API address', () => {
  expect(() => loadMetroConfig({NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://api.example.com'})).not.toThrow();
});

it('accepts a debug build without an API address', () => {
  expect(() => loadMetroConfig({NODE_ENV: 'development'})).not.toThrow();
});

it('fails a build whose default country is unknown', () => {
  expect(() => loadMetroConfig({EXPO_PUBLIC_DEFAULT_COUNTRY: 'Iraq'})).toThrow('EXPO_PUBLIC_DEFAULT_COUNTRY must be');
});
