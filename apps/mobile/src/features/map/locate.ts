import type { Position } from '@switchback/core';
import { askForLocation, currentPosition } from '@/platform/location';

/** Where the user is. Rejects with a message for them. */
export async function locate(): Promise<Position> {
  if ((await askForLocation()) !== 'granted')
    throw new Error('Location is turned off for Switchback. Search for a place instead.');
  return currentPosition().catch((cause: unknown) => {
    throw new Error('Your position could not be found. Try again under open sky.', { cause });
  });
}
