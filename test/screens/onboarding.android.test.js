import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '@/test/actions';
import { pressHardwareBack } from '@/test/deviceEvents';
import { renderApp, restartApp } from '@/test/renderApp';

function renderOnboarding() {
  return renderApp({ settings: { onboarded: false } });
}

async function renderCharacterDraft(nickname) {
  const adapters = await renderOnboarding();
  await pressButton('Skip');
  await enterText('Nickname', nickname);
  return adapters;
}

describe('welcome cards', () => {
  it('starts with the education-only notice', async () => {
    await renderOnboarding();

    expect(screen.getByText(/Alcove is for learning/)).toBeOnTheScreen();
  });

  it('shows the privacy notice second', async () => {
    await renderOnboarding();

    await pressButton('Next');

    expect(screen.getByText('What you save stays on this phone')).toBeOnTheScreen();
  });

  it('says third that anything can be skipped', async () => {
    await renderOnboarding();

    await pressButton('Next');
    await pressButton('Next');

    expect(screen.getByText(/You can skip anything/)).toBeOnTheScreen();
  });

  it('opens the character builder after the third card', async () => {
    await renderOnboarding();

    await pressButton('Next');
    await pressButton('Next');
    await pressButton('Next');

    expect(screen.getByRole('heading', { name: 'Your character' })).toBeOnTheScreen();
  });

  it.each([
    ['I need help right now', '/help'],
    ['Restore my data', '/restore'],
  ])('links "%s" to %s', async (buttonName, expectedPathname) => {
    await renderOnboarding();

    await pressButton(buttonName);

    expect(screen).toHavePathname(expectedPathname);
  });

  it('returns to the previous card on hardware back', async () => {
    await renderOnboarding();
    await pressButton('Next');

    await pressHardwareBack();

    expect(screen.getByRole('img', { name: 'Page 1 of 3' })).toBeOnTheScreen();
  });

  it('keeps the current card when hardware back closes another route', async () => {
    await renderOnboarding();
    await pressButton('Next');
    await pressButton('I need help right now');

    await pressHardwareBack();

    expect(screen.getByRole('img', { name: 'Page 2 of 3' })).toBeOnTheScreen();
  });
});

describe('onboarding character step', () => {
  it('opens Home with the nickname', async () => {
    await renderCharacterDraft('Zee');

    await pressButton('Save and start');

    expect(screen.getByText('Morning, Zee')).toBeOnTheScreen();
  });

  it('stores the selected appearance', async () => {
    const { sqlite } = await renderCharacterDraft('');
    await pressControl('radio', 'Golden');

    await pressButton('Save and start');

    expect(sqlite.selectRows('SELECT skinTone FROM character')).toEqual([{ skinTone: 'golden' }]);
  });

  it('opens Home when it is skipped', async () => {
    await renderCharacterDraft('');

    await pressButton('Skip');

    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });

  it('does not return after a restart', async () => {
    const adapters = await renderCharacterDraft('');
    await pressButton('Skip');

    await restartApp(adapters);

    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });

  it('discards a draft on a confirmed skip', async () => {
    await renderCharacterDraft('Zee');

    await pressButton('Skip');
    await pressButton('Skip anyway');

    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });

  it('keeps the draft across a return to the welcome cards', async () => {
    await renderCharacterDraft('Zee');
    await pressControl('radio', 'Golden');

    await pressButton('Back');
    await pressButton('Next');

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Zee');
    expect(screen.getByRole('radio', { name: 'Golden' })).toBeChecked();
  });

  it('stores no character when the settings write fails', async () => {
    const { sqlite } = await renderCharacterDraft('Zee');
    sqlite.failStatements(/UPDATE "settings"/);

    await pressButton('Save and start');

    expect(sqlite.selectRows('SELECT nickname, onboarded FROM character, settings')).toEqual([
      { nickname: '', onboarded: 0 },
    ]);
  });

  it('shows an error and keeps the draft when the write fails', async () => {
    const { sqlite } = await renderCharacterDraft('Zee');
    sqlite.failStatements(/COMMIT/);

    await pressButton('Save and start');

    expect(screen.getByText('Couldn’t save, try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Zee');
  });
});
