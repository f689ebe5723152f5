export function buildStudyTask(overrides) {
  return { title: 'Fractions', subject: null, due: null, done: false, ...overrides };
}
