import type { App } from '../driver/launchApp';

const MAX_POLL_COUNT = 1000;

/** With the Export sheet open: presses each of `optionNames`, and runs the job until it ends. */
export async function exportVideo(app: App, ...optionNames: string[]) {
  for (const name of optionNames) await app.pressButton(name);
  await app.pressButton('Start export');
  for (let pollCount = 0; app.store.getState().export.job.status === 'running'; pollCount += 1) {
    if (pollCount === MAX_POLL_COUNT) throw new Error(`Still running after ${pollCount} polls`);
    await app.advanceTime(1);
  }
  return app.services.videoEncoder.calls.at(-1)!;
}
