import { AppError } from '../../services/app-error.ts';
import { sendPhoto } from './scan-requests.ts';

describe('sendPhoto', () => {
  beforeEach(() => void jest.useFakeTimers());
  afterEach(() => void jest.useRealTimers());

  it('retries a poll after a network error', async () => {
    const callApi = jest
      .fn()
      .mockResolvedValueOnce({ id: 'scan', status: 'pending' })
      .mockRejectedValueOnce(new AppError('networkError', 'The request was aborted'))
      .mockResolvedValueOnce({ id: 'scan', status: 'done' });

    const scanPromise = sendPhoto(callApi, 'scan', {});
    await jest.advanceTimersByTimeAsync(1000);

    await expect(scanPromise).resolves.toMatchObject({ status: 'done' });
  });
});
