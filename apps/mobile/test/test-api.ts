const openApis = [];

async function postToHost(path, body) {
  const response = await globalThis.nodeFetch(process.env.TEST_API_HOST_URL + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${path} failed: ${await response.text()}`);
  return response.json();
}

/** Starts a real API with its own clock and fakes. It has the methods of the API's `createTestApi`. */
export async function startTestApi() {
  const { id, url, methodNames } = await postToHost('/apis', {});
  const api = { url };
  for (const name of methodNames) {
    api[name] = async (...args) => (await postToHost(`/apis/${id}/${name}`, args)).result;
  }
  openApis.push(api);
  return api;
}

export async function closeTestApis() {
  for (const api of openApis.splice(0)) await api.close();
}
