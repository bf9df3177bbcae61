import { createAutosave, RETRY_DELAY_MS, SAVE_DELAY_MS } from './createAutosave';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createSlowWrite(durationMs: number) {
  return jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, durationMs)));
}

test('further changes do not restart the timer', async () => {
  const writeChanges = jest.fn(async () => {});
  const autosave = createAutosave(writeChanges);

  for (let elapsedMs = 0; elapsedMs < 3 * SAVE_DELAY_MS; elapsedMs += 10) {
    autosave.scheduleSave();
    await jest.advanceTimersByTimeAsync(10);
  }

  expect(writeChanges).toHaveBeenCalledTimes(3);
});

test('a write does not start while another is running', async () => {
  const writeChanges = createSlowWrite(1000);
  const autosave = createAutosave(writeChanges);
  autosave.saveNow();
  await jest.advanceTimersByTimeAsync(0);

  autosave.saveNow();
  await jest.advanceTimersByTimeAsync(999);

  expect(writeChanges).toHaveBeenCalledTimes(1);
});

test('the requests during a write share one further write', async () => {
  const writeChanges = createSlowWrite(1000);
  const autosave = createAutosave(writeChanges);
  autosave.saveNow();
  await jest.advanceTimersByTimeAsync(0);

  autosave.saveNow();
  autosave.saveNow();
  await jest.runAllTimersAsync();

  expect(writeChanges).toHaveBeenCalledTimes(2);
});

test('a failed write is retried until it succeeds', async () => {
  const error = new Error('disk I/O error');
  const writeChanges = jest.fn(async () => {});
  writeChanges.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  createAutosave(writeChanges).scheduleSave();
  await jest.advanceTimersByTimeAsync(10 * RETRY_DELAY_MS);

  expect(writeChanges).toHaveBeenCalledTimes(3);
});

test('saveNow rejects when its write fails', async () => {
  const autosave = createAutosave(() => Promise.reject(new Error('disk I/O error')));

  await expect(autosave.saveNow()).rejects.toThrow('disk I/O error');
});
