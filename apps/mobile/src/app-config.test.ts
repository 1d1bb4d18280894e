import extendConfig from '../app.config.js';

async function runPrebuildCheck(platform, apiUrl) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  const config = extendConfig({ config: { name: 'App' } });
  return config.mods[platform].dangerous({ ...config, modRequest: {} });
}

describe.each(['ios', 'android'])('the prebuild for %s', (platform) => {
  it.each(['', 'http://api.example.com'])('fails for the API URL %j', async (apiUrl) => {
    await expect(runPrebuildCheck(platform, apiUrl)).rejects.toThrow('must be an https:// URL');
  });

  it('accepts an https:// URL', async () => {
    expect(await runPrebuildCheck(platform, 'https://api.example.com')).toMatchObject({
      name: 'App',
    });
  });
});
