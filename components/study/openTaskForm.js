import { router } from 'expo-router';

/** `params` is `{ id }` to edit a task. To add one, omit it or pass `{ due }`. */
export function openTaskForm(params) {
  router.navigate({ pathname: '/forms/study-task', params });
}
