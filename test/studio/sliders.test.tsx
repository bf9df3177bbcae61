import { fireEvent } from '@testing-library/react-native';

import { launchApp } from '../driver/launchApp';

test('a screen reader can adjust a slider by one step', async () => {
  const app = await launchApp();
  const getSlider = () => app.view.getByRole('adjustable', { name: 'Brush size' });

  await fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(getSlider()).toHaveAccessibilityValue({ now: 6 });
});

test('typing an invalid number digit by digit leaves the value as it was', async () => {
  const app = await launchApp();
  await app.pressButton('Radial');

  await app.typeValue('Count', '2');
  await app.typeValue('Count', '25');
  await app.pressButton('Done');

  expect(app.getActiveLayer().radialCount).toBe(6);
});
