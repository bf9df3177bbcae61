import { openExample, pressPreviewControl } from '../actions';
import type { Device, Scenario } from '../Scenario';

const FULL_WINDOW_STYLE = `html body #external-display {
  visibility: visible; inset: 0; width: 100vw; height: 100vh; margin: 0; translate: none;
}`;

function createDisplayScenario(deviceName: string, device: Device): Scenario {
  return {
    devices: { [deviceName]: device },
    states: {
      async 'display-studio'(app) {
        await openExample(app);
        await app.pressButton('Layer 2');
        await pressPreviewControl(app, 'Connect display');
        await app.page.addStyleTag({ content: FULL_WINDOW_STYLE });
      },
      'display-player': (app) => app.pressButton('Play'),
    },
  };
}

export const display16By9 = createDisplayScenario('tv', { width: 1280, height: 720 });
export const display4By3 = createDisplayScenario('projector', { width: 1024, height: 768 });
