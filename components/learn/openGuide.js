import { router } from 'expo-router';

export function openGuide(guideId) {
  router.navigate(`/guides/${guideId}`);
}
