import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { ignoreRejection } from './ignoreRejection';

/** Keeps the screen on under `tag`. Returns the function that releases it. */
export function keepScreenAwake(tag: string): () => void {
  ignoreRejection(activateKeepAwakeAsync(tag));
  return () => ignoreRejection(deactivateKeepAwake(tag));
}
