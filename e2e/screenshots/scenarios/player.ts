import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { MUSIC_FILE_LIMIT_BYTE_COUNT } from '../../../src/model/music';
import type { Preview } from '../../support/openPreview';
import { openExample, pickContent, pressButtons } from '../actions';
import { breakFileWrites, editDatabase, restoreFileWrites } from '../faults';
import type { Scenario } from '../Scenario';

const MUSIC_PATH = resolve(__dirname, '../../../assets/music/orbit.wav');
const LONG_TITLE = 'Nocturne for a turning lantern in E flat major, second movement (live)';

function pickMusic(app: Preview, name: string, data: Buffer | string = readFileSync(MUSIC_PATH)) {
  return pickContent(app, 'Import music', name, data);
}

export const player: Scenario = {
  states: {
    'player-nothing-to-play': (app) => app.selectTab('Player'),
    async 'player-stopped'(app) {
      await app.selectTab('Studio');
      await openExample(app);
      await app.selectTab('Player');
    },
    'player-playing': (app) => pressButtons(app, 'Lantern', 'Strobe', 'Play'),
    async 'player-unreadable-file'(app) {
      await pressButtons(app, 'Stop', 'Strobe');
      await pickMusic(app, 'Shopping list.mp3', 'Not audio');
      await app.waitForText("This file can't be played");
    },
    async 'player-file-too-large'(app) {
      await pickMusic(app, 'Concert.wav', Buffer.alloc(MUSIC_FILE_LIMIT_BYTE_COUNT));
      await app.waitForText('This file is too large');
    },
    async 'player-importing'(app) {
      await breakFileWrites(app, 'stall');
      await pickMusic(app, `${LONG_TITLE}.wav`);
      await app.waitForText('Importing music');
    },
    async 'player-long-title'(app) {
      await restoreFileWrites(app);
      await app.waitForText('Follow gear');
    },
    async 'player-many-tracks'(app) {
      for (const title of ['Rain', 'Night bus', 'Waltz', 'Market', 'Slow tide', 'Bells']) {
        await pickMusic(app, `${title}.wav`);
        await app.getControl(title).waitFor();
      }
    },
    async 'player-missing-file'(app) {
      await editDatabase(app, "UPDATE importedTracks SET relativePath = 'music/missing.wav'");
      await app.selectTab('Player');
      await app.waitForText('This track is missing');
    },
  },
};
