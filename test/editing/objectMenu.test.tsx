import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { LIMIT_MESSAGES } from '../../src/model/limits';
import { ORIGIN } from '../../src/model/transform';
import { SAVE_DELAY_MS } from '../../src/storage/createAutosave';
import { buildDisc } from '../builders/discs';
import { buildDot, repeatStroke } from '../builders/strokes';
import { launchApp, SHORT_STROKE_CENTER } from '../driver/launchApp';
import { launchWithDisc, launchWithSelection, launchWithStroke } from '../driver/launchScenarios';
import { countUndoSteps, probePaint } from './editingDriver';

const OPPOSITE_CENTER = { x: -90, y: 40 };

async function launchWithSelectedGroup() {
  const app = await launchWithSelection();
  await app.pressButtons('Central', 'Done');
  await app.longPress(OPPOSITE_CENTER);
  return app;
}

test('a long-press followed by Done is not an undo step', async () => {
  const app = await launchWithSelection();

  await app.pressButton('Done');

  expect(countUndoSteps(app)).toBe(1);
});

test('the selection keeps its color while other paint is dimmed', async () => {
  const app = await launchWithStroke();
  await app.tapDisc(OPPOSITE_CENTER);

  await app.longPress(SHORT_STROKE_CENTER);

  expect(probePaint(app, SHORT_STROKE_CENTER, OPPOSITE_CENTER)).toEqual([true, false]);
});

test('a long-press on a member selects the group', async () => {
  const app = await launchWithSelectedGroup();

  await app.pressButton('Delete');

  expect(app.getStrokeCount()).toBe(0);
});

test('Just this one narrows the selection to the pressed member', async () => {
  const app = await launchWithSelectedGroup();

  await app.pressButtons('Just this one', 'Delete');

  expect(probePaint(app, SHORT_STROKE_CENTER, OPPOSITE_CENTER)).toEqual([true, false]);
});

test('a mirrored copy on a rotated disc follows the finger', async () => {
  const app = await launchWithStroke();
  await app.pressButton('H-Mirror');
  await act(() => app.studio.turntable.reset(90));
  await app.longPress({ x: 40, y: -90 });

  await app.drawStroke([ORIGIN, { x: 30, y: 20 }]);
  await app.pressButton('Done');

  expect(probePaint(app, { x: 70, y: -70 }, { x: 40, y: -90 })).toEqual([true, false]);
});

test('a count out of range gets an inline message and changes nothing', async () => {
  const app = await launchWithSelection();
  await app.pressButton('Planets');

  await app.typeValue('Count', '25');

  expect(app.view.getByText('Enter a whole number from 2 to 24.')).toBeOnTheScreen();
  expect(app.studio.getState().drawing.layers[0]!.strokes).toHaveLength(12);
});

test('Planets 24 adds no geometry to the database', async () => {
  const app = await launchWithSelection();
  await app.pressButton('Planets');
  await app.setSlider('Count', 24);

  await app.pressButton('Done');
  await app.advanceTime(SAVE_DELAY_MS);

  expect(app.services.database.query('SELECT 1 FROM strokes')).toHaveLength(24);
  expect(app.services.database.query('SELECT 1 FROM geometries')).toHaveLength(1);
});

test('Planets past a limit names the limit and disables Done', async () => {
  const dots = repeatStroke(buildDot(SHORT_STROKE_CENTER, { groupId: 'group' }), 2100);
  const app = await launchWithDisc(buildDisc(dots));
  await app.longPress(SHORT_STROKE_CENTER);
  await app.pressButton('Planets');

  await app.setSlider('Count', 24);

  expect(app.view.getByText(LIMIT_MESSAGES.strokeCount)).toBeOnTheScreen();
  expect(app.getControl('Done')).toBeDisabled();
});

test('the preview of Bounce moves the dot along its radius', async () => {
  const [start, apex] = [
    { x: 80, y: 0 },
    { x: 160, y: 0 },
  ];
  const app = await launchApp();
  await app.tapDisc(start);
  await app.longPress(start);
  await app.pressButtons('Planets', 'Bounce');
  expect(probePaint(app, start, apex)).toEqual([true, false]);

  await app.advanceTime(1000);

  expect(probePaint(app, start, apex)).toEqual([false, true]);
});

test('Android Back closes the menu and discards its preview', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const app = await launchWithSelection();
  await app.pressButton('Planets');
  const [, handleBack] = addListener.mock.lastCall!;

  const isHandled = await act(() => (handleBack as () => boolean)());
  await app.flushLayout();

  expect(isHandled).toBe(true);
  expect(app.hasControl('Done')).toBe(false);
  expect(probePaint(app, OPPOSITE_CENTER)).toEqual([false]);
});

test('leaving the Studio commits the preview', async () => {
  const app = await launchWithSelection();
  await app.pressButton('Planets');

  await app.selectTab('Player');

  expect(app.getStrokeCount()).toBe(12);
});
