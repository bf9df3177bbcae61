import { launchWithSelection, launchWithStroke } from '../driver/launchScenarios';

test('a change of orientation keeps the text typed in a panel', async () => {
  const app = await launchWithSelection();
  await app.pressButton('Planets');
  await app.typeValue('Count', '99');

  await app.resizeWindow({ width: 844, height: 390 }, { width: 400, height: 330 });

  expect(app.view.getByDisplayValue('99')).toBeOnTheScreen();
});

test('a tip gives way when a second layer needs the strip', async () => {
  const app = await launchWithStroke();
  expect(app.hasControl('Dismiss tip')).toBe(true);

  await app.pressButton('Add layer');

  expect(app.hasControl('Dismiss tip')).toBe(false);
});
