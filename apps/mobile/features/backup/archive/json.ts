import { strFromU8, strToU8 } from 'fflate';
import type { z } from 'zod';

import { ArchiveError } from './archive-error';

const MAX_NESTING_DEPTH = 32;

/** `JSON.parse` recurses, so the depth is checked before it runs. */
function assertNestingDepth(json: string): void {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    if (character === '"') isInString = !isInString;
    else if (isInString) index += character === '\\' ? 1 : 0;
    else if (character === ']' || character === '}') depth -= 1;
    else if (character === '[' || character === '{') depth += 1;
    if (depth > MAX_NESTING_DEPTH) {
      throw new ArchiveError('damaged', `JSON is nested deeper than ${MAX_NESTING_DEPTH} levels`);
    }
  }
}

export function parseJson(json: string): unknown {
  assertNestingDepth(json);
  try {
    return JSON.parse(json);
  } catch (cause) {
    throw new ArchiveError('damaged', 'JSON has a syntax error', { cause });
  }
}

export function decodeJson<Value>(bytes: Uint8Array, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(parseJson(strFromU8(bytes)));
  if (result.success) return result.data;
  throw new ArchiveError('damaged', 'JSON does not match its schema', { cause: result.error });
}

export function encodeJson(value: unknown): Uint8Array {
  return strToU8(JSON.stringify(value));
}
