import { getDiscContent } from '../../../test/builders/discs';
import { parseDiscFile } from '../../storage/discFile/parseDiscFile';
import { serializeDiscFile } from '../../storage/discFile/serializeDiscFile';
import { EXAMPLE_DISCS } from './exampleDiscs';

describe.each(EXAMPLE_DISCS)('the example $title', ({ title, createDisc }) => {
  test('passes the validation of a disc file', async () => {
    const disc = { ...createDisc(), title };

    const parsedDisc = await parseDiscFile(await serializeDiscFile(disc));

    expect(getDiscContent(parsedDisc)).toEqual(getDiscContent(disc));
  });

  test('is the same drawing every time', () => {
    expect(getDiscContent(createDisc())).toEqual(getDiscContent(createDisc()));
  });
});
