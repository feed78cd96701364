import { createProgressReporter } from '@/src/features/backup/lib/progress';

afterEach(() => jest.restoreAllMocks());

test('updates the screen at most once in 100 ms', async () => {
  const getTime = jest.spyOn(performance, 'now');
  const onProgress = jest.fn();
  const reportProgress = createProgressReporter(new AbortController().signal, onProgress);
  for (const time of [0, 50, 100, 150, 200]) {
    getTime.mockReturnValue(time);
    await reportProgress(time / 200);
  }
  expect(onProgress.mock.calls).toEqual([[0], [0.5], [1]]);
});

test('lets a pending event run, so that Cancel stops the task', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  await expect(createProgressReporter(controller.signal, jest.fn())(0)).rejects.toThrow('aborted');
});
