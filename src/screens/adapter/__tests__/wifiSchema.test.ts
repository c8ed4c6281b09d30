import { createI18n } from '../../../i18n/createI18n';
import { createWifiSchema } from '../wifiSchema';

const schema = createWifiSchema(createI18n().t);

test.each([
  [' 127.0.0.1 ', '127.0.0.1'],
  ['127,0,0,1', '127.0.0.1'],
  ['localhost', 'localhost'],
])('the host %j is read as %j', (host, expectedHost) => {
  expect(schema.parse({ host, port: ' 35000 ' })).toEqual({ host: expectedHost, port: 35000 });
});

test.each(['', '127.0.0', '127.0.0.256', 'my adapter'])('the host %j is refused', (host) => {
  expect(schema.safeParse({ host, port: '35000' }).error?.issues).toMatchObject([
    { path: ['host'], message: expect.stringMatching(/^Enter an IP address/) },
  ]);
});

test('a port in the host field is named as the cause', () => {
  expect(schema.safeParse({ host: '127.0.0.1:35000', port: '35000' }).error?.issues).toMatchObject([
    { message: expect.stringContaining('without a port') },
  ]);
});

test.each(['', '0', '65536', '35.5', '-1', '0x50'])('the port %j is refused', (port) => {
  expect(schema.safeParse({ host: '127.0.0.1', port }).error?.issues).toMatchObject([
    { path: ['port'], message: 'Use 1 to 65535.' },
  ]);
});
