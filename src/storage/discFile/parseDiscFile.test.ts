import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getDiscContent } from '../../../test/builders/discs';
import { VERSION_1_DISC } from '../../../test/fixtures/version1Content';
import { discArbitrary } from '../../../test/storage/storedDiscArbitraries';
import { planDiscWrite } from '../planDiscWrite';
import { hasQuarantineStatement } from '../statements';
import { createStoredDisc } from '../StoredDisc';
import { DiscFileError } from './discFileFormat';
import { parseDiscFile } from './parseDiscFile';
import { serializeDiscFile } from './serializeDiscFile';

const FILE_TEXT = readFileSync(join(__dirname, '../../../test/fixtures/version-1.spinart'), 'utf8');
const FILE = JSON.parse(FILE_TEXT);
const [LAYER] = FILE.layers;
const [STROKE] = LAYER.strokes;

function createFileText(changes: object) {
  return JSON.stringify({ ...FILE, activeLayerIndex: 0, ...changes });
}

function createPoints(pointCount: number) {
  return Array(pointCount * 3).fill(-1);
}

/** Passes if `bytes` is refused with a message, or gives a disc that the database accepts whole. */
async function expectErrorOrValidDisc(bytes: Uint8Array) {
  const result = await parseDiscFile(bytes).catch((error) => error);
  if (result instanceof DiscFileError) return;
  expect(result).toHaveProperty('layers');
  const { statements } = await planDiscWrite(createStoredDisc(), result, 0);
  expect(hasQuarantineStatement(statements)).toBe(false);
}

test('serialize then parse is the identity, apart from ids', async () => {
  await fc.assert(
    fc.asyncProperty(discArbitrary, async (disc) => {
      const parsedDisc = await parseDiscFile(await serializeDiscFile(disc));

      expect(getDiscContent(parsedDisc)).toEqual(getDiscContent(disc));
    }),
    { seed: 6 },
  );
});

test('copies still share their geometry after a round trip', async () => {
  const disc = await parseDiscFile(await serializeDiscFile(VERSION_1_DISC));

  const [original, copy] = disc.layers[0].strokes;
  expect(copy.geometry).toBe(original.geometry);
});

test.each([
  ['as written', FILE_TEXT],
  ['with a byte order mark', `\uFEFF${FILE_TEXT}`],
  ['with CRLF line endings', FILE_TEXT.replaceAll('\n', '\r\n')],
  ['reindented', `\n${JSON.stringify(FILE, null, 4)}`],
  ['with reordered members', JSON.stringify(Object.fromEntries(Object.entries(FILE).reverse()))],
  ['with an unknown member', JSON.stringify({ ...FILE, comment: 'backup' })],
])('a version 1 file opens %s', async (_, text) => {
  const disc = await parseDiscFile(Buffer.from(text));

  expect(getDiscContent(disc)).toEqual(getDiscContent(VERSION_1_DISC));
});

test.each([
  ['truncated', 'is empty', () => ''],
  ['truncated', 'is cut short', () => FILE_TEXT.slice(0, -40)],
  ['foreign', 'is an image', () => '\x89PNG\r\n'],
  ['foreign', 'is other JSON', () => '{"name":"package"}'],
  ['newer', 'has a later version', () => '{"format":"spin-art-disc","version":2}'],
  ['invalid', 'has no layers', () => createFileText({ layers: [] })],
  ['invalid', 'lacks a geometry', () => createFileText({ geometries: [] })],
  [
    'invalid',
    'has a null point',
    () =>
      createFileText({
        geometries: [
          [0, null, -1],
          [0, 0, -1],
        ],
      }),
  ],
  ['tooLarge', 'is 50 MB', () => FILE_TEXT.padEnd(50_000_000)],
  ['layerCount', 'has 25 layers', () => createFileText({ layers: Array(25).fill(LAYER) })],
  [
    'strokeCount',
    'has 50,001 strokes',
    () => createFileText({ layers: [{ ...LAYER, strokes: Array(50_001).fill(STROKE) }] }),
  ],
  [
    'storedPointCount',
    'stores over 2 million points',
    () => createFileText({ geometries: [createPoints(1), createPoints(2_000_000)] }),
  ],
  [
    'renderedPointCount',
    'renders over 10 million points',
    () => createFileText({ geometries: [createPoints(500_000), createPoints(1)] }),
  ],
])('the problem is %s if the file %s', async (problem, _, createText) => {
  await expect(parseDiscFile(Buffer.from(createText()))).rejects.toMatchObject({ problem });
});

test('a blank title gets a fallback', async () => {
  const disc = await parseDiscFile(Buffer.from(createFileText({ title: ' \n' })));

  expect(disc.title).toBe('Imported disc');
});

test('mutated bytes give an error or a valid disc', async () => {
  const mutation = fc.tuple(fc.nat(FILE_TEXT.length), fc.nat(3), fc.uint8Array({ maxLength: 2 }));

  await fc.assert(
    fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 3 }), async (mutations) => {
      const bytes = [...Buffer.from(FILE_TEXT)];
      for (const [index, deleteCount, inserted] of mutations) {
        bytes.splice(index, deleteCount, ...inserted);
      }
      await expectErrorOrValidDisc(Uint8Array.from(bytes));
    }),
    { seed: 6, numRuns: 2000 },
  );
});

test('a mutated value gives an error or a valid disc', async () => {
  const values = [...FILE_TEXT.matchAll(/(?<=[:[,])(-?[\d.]+|true|false|null|"[^"]*"(?!:))/g)];
  const replacement = fc.oneof(
    fc.json({ maxDepth: 1 }),
    fc.constantFrom('1e999', '-1e999', '-0', '0.5', '-1', '25', '32768', '"length"'),
  );

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...values), replacement, async (match, json) => {
      const end = match.index + match[0].length;
      await expectErrorOrValidDisc(
        Buffer.from(FILE_TEXT.slice(0, match.index) + json + FILE_TEXT.slice(end)),
      );
    }),
    { seed: 6, numRuns: 2000 },
  );
});
