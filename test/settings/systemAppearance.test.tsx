import { DARK_THEME } from '../../src/ui/theme';
import { launchApp } from '../driver/launchApp';

async function launchInDarkTheme() {
  const app = await launchApp();
  await app.selectTab('Settings');
  await app.pressButton('Dark');
  return app;
}

test('the chosen theme reaches the system', async () => {
  const { services } = await launchInDarkTheme();

  expect(services.appearance.themePreferences.at(-1)).toBe('dark');
});

test('the window takes the background color of the chosen theme', async () => {
  const { services } = await launchInDarkTheme();

  expect(services.appearance.windowColors.at(-1)).toBe(DARK_THEME.colors.background);
});
