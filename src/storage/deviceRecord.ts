import * as v from 'valibot';

import { type Appearance, APPEARANCES } from '../training/settings';
import { DEVICE_KEY } from './keys';
import type { Contents, Write } from './keyValueStorage';
import { parseStored } from './parseStored';

export const FORMAT = 2;

const NewerDevice = v.object({ format: v.pipe(v.number(), v.gtValue(FORMAT)) });

export const isNewerFormat = (contents: Contents): boolean =>
  parseStored(NewerDevice, contents.get(DEVICE_KEY)) !== undefined;

export function readAppearance(contents: Contents, format = FORMAT): Appearance | undefined {
  const Device = v.object({ format: v.literal(format), appearance: v.picklist(APPEARANCES) });
  return parseStored(Device, contents.get(DEVICE_KEY))?.appearance;
}

export function deviceWrite(appearance: Appearance, format = FORMAT): Write {
  return [DEVICE_KEY, JSON.stringify({ format, appearance })];
}
