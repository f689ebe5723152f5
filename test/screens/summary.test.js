import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/test/actions';
import { buildQuestion } from '@/test/builders/questions';
import { buildDayLog, buildPeriod } from '@/test/builders/tracker';
import { renderApp } from '@/test/renderApp';
import { SimulatedError } from '@/test/SimulatedError';

const RECORDS = {
  periods: [buildPeriod('2026-03-01', '2026-03-05')],
  dayLogs: [buildDayLog({ date: '2026-03-02', note: 'Private note' })],
  questions: [
    buildQuestion({ text: 'Question for a nurse', forWhom: 'nurse' }),
    buildQuestion({ text: 'Question for a parent', forWhom: 'parent' }),
    buildQuestion({ text: 'Question for a doctor, asked', forWhom: 'doctor', asked: true }),
  ],
};

let files;

beforeEach(async () => {
  ({ files } = await renderApp({ url: '/history', records: RECORDS }));
  await pressButton(/Summary for a nurse or doctor/);
});

async function shareSummary() {
  await pressButton('Share as a PDF');
  return files.sharePdfFile.mock.lastCall[0];
}

async function toggleOption(name) {
  await pressButton(/Choose what to show/);
  await pressControl('switch', name);
  await pressButton('Close');
}

describe('summary screen', () => {
  it('lists only unasked questions for a nurse or doctor', () => {
    expect(screen.getByText(/^Question for/)).toHaveTextContent('Question for a nurse');
  });

  it('shows notes once they are switched on', async () => {
    await toggleOption(/My notes/);

    expect(screen.getByText('Private note')).toBeOnTheScreen();
  });
});

describe('summary PDF', () => {
  it('has the periods', async () => {
    expect((await shareSummary()).html).toContain(
      '<td>1 Mar 2026 – 5 Mar 2026</td><td>5 days</td>',
    );
  });

  it('has the notice that the user logged the data', async () => {
    expect((await shareSummary()).html).toMatch(/Logged by the person .* not medical advice/);
  });

  it('omits notes by default', async () => {
    expect((await shareSummary()).html).not.toContain('Private note');
  });

  it('omits questions once they are switched off', async () => {
    await toggleOption(/My questions/);

    expect((await shareSummary()).html).not.toContain('Question for a nurse');
  });

  it('shows an error when it cannot be created', async () => {
    files.sharePdfFile.mockRejectedValue(new SimulatedError());

    await pressButton('Share as a PDF');

    expect(screen.getByText('Couldn’t make the PDF, try again')).toBeOnTheScreen();
  });
});
