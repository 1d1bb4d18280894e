import { waitFor } from '@testing-library/react-native';

export async function waitForOutboxSize(phone, expectedSize) {
  await waitFor(() => {
    const outboxKeys = [...phone.storedValues.keys()].filter((key) => key.includes(':outbox:'));
    expect(outboxKeys).toHaveLength(expectedSize);
  });
}

/** The next POST request to `path` reaches the API, but its response does not reach the phone. */
export function loseNextResponse(phone, path) {
  const { sendRequest } = phone;
  return new Promise((resolve) => {
    phone.sendRequest = async (url, init) => {
      const response = await sendRequest(url, init);
      if (init.method !== 'POST' || !url.endsWith(path)) return response;

      phone.sendRequest = sendRequest;
      resolve();
      throw new TypeError('Network request failed');
    };
  });
}
