import { router } from 'expo-router';

export function openCheckerAnswer(checkerId) {
  router.navigate({ pathname: '/checker/[id]', params: { id: checkerId } });
}
