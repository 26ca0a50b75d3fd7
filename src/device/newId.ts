import { getRandomValues } from 'expo-crypto';

const VERSION_BYTE = 6;
const VARIANT_BYTE = 8;

/** A version 4 UUID. Not `randomUUID`, which browsers withhold from pages served over plain http. */
export function newId(): string {
  const bytes = getRandomValues(new Uint8Array(16));
  bytes[VERSION_BYTE] = (bytes[VERSION_BYTE] & 0x0f) | 0x40;
  bytes[VARIANT_BYTE] = (bytes[VARIANT_BYTE] & 0x3f) | 0x80;
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0'))
    .join('')
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
