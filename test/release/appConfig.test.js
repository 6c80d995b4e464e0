import { createAppConfig } from '../../client/createAppConfig.js';
import { RELEASE_ENVIRONMENT, runExpo } from './expoCli.js';

function printConfig(environment) {
  return runExpo(['config', '--type', 'public', '--json'], { environment });
}

test('passes the server URL and the presence of the map keys to the app', async () => {
  const { extra } = JSON.parse(await printConfig());

  expect(extra).toMatchObject({
    serverUrl: RELEASE_ENVIRONMENT.KAKOU_SERVER_URL,
    hasMapKey: { android: true, ios: true },
  });
});

test.each(Object.keys(RELEASE_ENVIRONMENT))('fails and names %s when it is unset', async (name) => {
  await expect(printConfig({ [name]: undefined })).rejects.toThrow(
    `Missing environment variables: ${name}.`,
  );
});

test.each(['http://example.com', 'example.com', 'https://example.com/?a=1'])(
  'rejects the server URL %s',
  async (serverUrl) => {
    await expect(printConfig({ KAKOU_SERVER_URL: serverUrl })).rejects.toThrow(
      'KAKOU_SERVER_URL must be an https:// URL',
    );
  },
);

test('lets another project omit the map keys', () => {
  const { extra } = createAppConfig({ clientDirectory: '../client' });

  expect(extra.hasMapKey).toEqual({ android: false, ios: false });
});

test('makes paths relative to the calling project', () => {
  const { icon, plugins } = createAppConfig({ clientDirectory: '../client' });

  expect(icon).toBe('./../client/assets/icon/icon.png');
  expect(plugins).toContain('./../client/plugins/withEntitlementBackup.js');
});
