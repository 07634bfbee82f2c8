import { uploadFormData } from '../fileTransfer';
import { httpClient } from '../httpClient';

jest.mock('../httpClient');

function startStalledUpload() {
  jest.useFakeTimers();
  httpClient.request.mockImplementation(
    ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const upload = uploadFormData('/documents', new FormData());
  return { upload, config: httpClient.request.mock.lastCall[0] };
}

test('an upload times out after 15 s without progress', async () => {
  const { upload } = startStalledUpload();

  jest.advanceTimersByTime(15_000);

  await expect(upload).rejects.toMatchObject({ code: 'timeout' });
});

test('progress restarts the timeout', () => {
  const { config } = startStalledUpload();

  jest.advanceTimersByTime(14_000);
  config.onUploadProgress({ progress: 0.1 });
  jest.advanceTimersByTime(14_000);

  expect(config.signal.aborted).toBe(false);
});
