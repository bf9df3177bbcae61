import { act, fireEvent } from '@testing-library/react-native';

import { MAX_RECORDING_DURATION_S } from '../../src/export/recording/Recording';
import { launchWithDisc } from '../driver/launchScenarios';
import { runExport } from '../export/exportSheetDriver';

test('a double tap that stops REC keeps the recording and starts no other', async () => {
  const app = await launchWithDisc();
  await app.pressButton('REC');
  const button = app.getControl('REC');
  const onPress = () => button.props.onClick({ nativeEvent: {} });

  await fireEvent.press(button);
  await act(onPress);
  await app.flushLayout();

  expect(app.store.getState().recording).toEqual({ startMs: null, recording: expect.anything() });
});

test('a recording that ends behind a finished export gets an export of its own', async () => {
  const app = await launchWithDisc();
  await app.pressButtons('REC', 'Export', 'PNG');
  await runExport(app);
  await app.pressButton('Save to Photos');
  await app.advanceTime(MAX_RECORDING_DURATION_S * 1000);

  await app.pressButton('Close');

  expect(app.view.getByText('Your recording')).toBeOnTheScreen();
  expect(app.hasControl('Start export')).toBe(true);
});

test('REC goes on through New disc and holds the frames of both discs', async () => {
  const app = await launchWithDisc();
  await app.pressButtons('REC', 'My discs', 'New disc', 'Start new disc');

  await app.pressButton('REC');

  const { frames } = app.store.getState().recording.recording!;
  expect(frames.map(({ disc }) => disc.layers[0]!.strokes.length)).toEqual([1, 0]);
});
