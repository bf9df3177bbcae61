import { launchApp, type App } from '../driver/launchApp';
import { launchWithStroke } from '../driver/launchScenarios';
import { importFile, launchPlayer, readDotAngleDeg } from './playerDriver';

async function relaunchPlayer(app: App) {
  await app.setAppState('background');
  const nextApp = await app.relaunch();
  await nextApp.selectTab('Player');
  return nextApp;
}

describe('nothing to play', () => {
  test('Play on an empty disc says so', async () => {
    const app = await launchApp();

    await app.pressButton('Play');

    expect(app.view.getByText('Nothing to play yet')).toBeOnTheScreen();
  });

  test('a disc whose paint is hidden names the cause', async () => {
    const app = await launchWithStroke();
    await app.pressButton('Hide layer 1');

    await app.selectTab('Player');

    expect(app.view.getByText(/Every layer with paint is hidden/)).toBeOnTheScreen();
  });

  test('its button opens the Studio', async () => {
    const app = await launchApp();
    await app.selectTab('Player');

    await app.pressButton('Go to Studio');

    expect(app.view.getByRole('tab', { name: 'Studio' })).toBeSelected();
  });
});

describe('playback', () => {
  test("the Studio's Play button starts it", async () => {
    const app = await launchWithStroke();

    await app.pressButton('Play');

    expect(app.view.getByRole('img', { name: 'Turning disc' })).toBeOnTheScreen();
  });

  test.each(['Settings', 'Export'])('leaving for %s stops disc and music', async (name) => {
    const app = await launchPlayer();
    await app.pressButton('Orbit');
    await app.pressButton('Play');

    await (name === 'Export' ? app.pressButton(name) : app.selectTab(name));

    expect(app.store.getState().playback.status).toBe('stopped');
    expect(app.services.audio.getPlayerCount()).toBe(0);
  });

  test('it does not resume when the app returns from the background', async () => {
    const app = await launchPlayer();
    await app.pressButton('Play');

    await app.setAppState('background');
    await app.setAppState('active');

    expect(app.hasControl('Stop')).toBe(false);
  });

  test('gear, Loop, Strobe and music are restored after a relaunch', async () => {
    const app = await launchPlayer();
    await app.pressButtons('Gear 1', 'Loop', 'Strobe', 'Firefly');

    const nextApp = await relaunchPlayer(app);

    for (const name of ['Gear 1', 'Strobe', 'Firefly'])
      expect(nextApp.getControl(name)).toBeChecked();
    expect(nextApp.getControl('Loop')).not.toBeChecked();
  });
});

describe('Strobe', () => {
  async function launchWithFewerSteps(pressCount: number) {
    const app = await launchPlayer();
    await app.pressButton('Strobe');
    for (let index = 0; index < pressCount; index += 1) await app.pressButton('Fewer steps');
    return app;
  }

  test('shows the disc only at whole steps', async () => {
    const app = await launchWithFewerSteps(9);
    await app.pressButton('Play');

    const shownAnglesDeg = new Set<number>();
    for (let index = 0; index < 10; index += 1) {
      await app.advanceTime(190);
      shownAnglesDeg.add(readDotAngleDeg(app));
    }

    const expectedAnglesDeg = [0, 120, -120].map((angleDeg) => expect.closeTo(angleDeg, 0));
    expect([...shownAnglesDeg]).toEqual(expectedAnglesDeg);
  });

  test('has at least two steps', async () => {
    const app = await launchWithFewerSteps(11);

    expect(app.view.getByText('2 steps')).toBeOnTheScreen();
  });
});

describe('imported music', () => {
  test('shows progress while the file is copied', async () => {
    const app = await launchPlayer();
    jest.spyOn(app.services.files, 'writeBytes').mockReturnValue(new Promise(() => {}));

    await importFile(app, { name: 'Waltz.m4a' });

    expect(app.view.getByText('Importing music…')).toBeOnTheScreen();
  });

  test('an unreadable file is named in the message', async () => {
    const app = await launchPlayer();
    app.services.audio.isDecodable = false;

    await importFile(app, { name: 'Notes.mp3' });

    expect(app.view.getByRole('alert')).toHaveTextContent(/This file can't be played.*Notes\.mp3/);
  });

  test('a file that is too large gets a message with the limit', async () => {
    const app = await launchPlayer();

    await importFile(app, { byteCount: 60_000_000 });

    expect(app.view.getByRole('alert')).toHaveTextContent(/under 50 MB/);
  });

  test('a missing file falls back to Off with a message', async () => {
    const app = await launchPlayer();
    await importFile(app, { name: 'Waltz.m4a' });
    app.services.files.bytesByUri.clear();

    const nextApp = await relaunchPlayer(app);

    expect(nextApp.getControl('Off')).toBeChecked();
    expect(nextApp.view.getByRole('alert')).toHaveTextContent(/This track is missing.*Waltz/);
  });

  test('Follow gear is saved', async () => {
    const app = await launchPlayer();
    await importFile(app, { name: 'Waltz.m4a' });
    await app.pressButton('Follow gear');

    expect((await relaunchPlayer(app)).getControl('Follow gear')).not.toBeChecked();
  });

  test('a removed track leaves the list and the music is Off', async () => {
    const app = await launchPlayer();
    await importFile(app, { name: 'Waltz.m4a' });

    await app.pressButton('Remove');
    await app.pressButton('Remove track');

    expect(app.hasControl('Waltz')).toBe(false);
    expect(app.getControl('Off')).toBeChecked();
  });
});
