import * as v from 'valibot';

import type { NumberRange } from './ranges';

export type ParsedNumber = { readonly value: number } | { readonly message: string };

// Phone keyboards insert a typographic minus or dash for "-".
const NUMBER_PATTERN = /^[-+−–]?(\d+([.,]\d*)?|[.,]\d+)\s*°?$/;

/** Reads what a user typed into a numeric field. A `step` of 1 allows integers only. */
export function parseNumber(text: string, { min, max, step }: NumberRange): ParsedNumber {
  const schema = v.pipe(
    v.string(),
    v.trim(),
    v.regex(NUMBER_PATTERN),
    v.transform((input) => parseFloat(input.replace(',', '.').replace(/[−–]/, '-')) + 0),
    v.minValue(min),
    v.maxValue(max),
    v.check((value) => step !== 1 || Number.isInteger(value)),
  );
  const result = v.safeParse(schema, text);
  if (result.success) return { value: result.output };
  return { message: `Enter a ${step === 1 ? 'whole ' : ''}number from ${min} to ${max}.` };
}
