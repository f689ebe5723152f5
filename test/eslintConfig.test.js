import { spawnSync } from 'node:child_process';

const REJECTED_EXPRESSIONS = [
  '<View className="grid" />',
  '<View className="flex-1 space-x-2" />',
  '<View className="active:outline" />',
  '<View className="w-[calc(100%-2px)]" />',
  '<View contentContainerClassName="first:mt-0" />',
  '<View className={`p-1 ${extra} truncate`} />',
  'mergeClassNames("p-1", isList && "divide-y")',
];
const ACCEPTED_EXPRESSIONS = [
  '<View className="w-1/2 min-w-0 overflow-hidden text-center" />',
  '<View role="grid" />',
];
const EXPRESSIONS = [...REJECTED_EXPRESSIONS, ...ACCEPTED_EXPRESSIONS];

describe('browser-only class rule', () => {
  let reportedExpressions;

  // ESLint takes seconds to start, so one run lints every expression, each on its own line.
  beforeAll(() => {
    const { stdout } = spawnSync('npx eslint --stdin --stdin-filename App.jsx --format json', {
      shell: true,
      input: EXPRESSIONS.join(';\n'),
    });
    const [{ messages }] = JSON.parse(stdout);
    reportedExpressions = messages
      .filter(({ message }) => message === 'This class works only in a browser.')
      .map(({ line }) => EXPRESSIONS[line - 1]);
  });

  it.each(REJECTED_EXPRESSIONS)('rejects %s', (expression) => {
    expect(reportedExpressions).toContain(expression);
  });

  it.each(ACCEPTED_EXPRESSIONS)('accepts %s', (expression) => {
    expect(reportedExpressions).not.toContain(expression);
  });
});
