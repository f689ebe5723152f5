import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export function acquireLock(tag) {
  return activateKeepAwakeAsync(tag);
}

export function releaseLock(tag) {
  return deactivateKeepAwake(tag);
}
