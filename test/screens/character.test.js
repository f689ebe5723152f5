import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '@/test/actions';
import { renderApp } from '@/test/renderApp';

async function renderCharacterBuilder() {
  const adapters = await renderApp({ url: '/me' });
  await pressButton(/Character/);
  return adapters;
}

async function selectOption(attributeLabel, optionLabel) {
  await pressControl('radio', attributeLabel);
  await pressControl('radio', optionLabel);
}

describe('character builder', () => {
  it.each([
    ['Skin', 'Deep', /Skin: Deep/],
    ['Hair', 'Afro', /Hair: Afro/],
    ['Hair colour', 'Ginger', /Hair colour: Ginger/],
    ['Outfit', 'Kurta', /Outfit: Kurta/],
    ['Accessory', 'Hearing aid', /Accessory: Hearing aid/],
  ])('previews the %s option %s', async (attributeLabel, optionLabel, expectedName) => {
    await renderCharacterBuilder();

    await selectOption(attributeLabel, optionLabel);

    expect(screen.getByRole('img', { name: expectedName })).toBeOnTheScreen();
  });

  it('offers scarf colours with the hijab', async () => {
    await renderCharacterBuilder();
    await selectOption('Hair', 'Hijab');

    await pressControl('radio', 'Scarf colour');

    expect(screen.getByRole('radio', { name: 'Navy' })).toBeOnTheScreen();
  });

  it('previews a random appearance on shuffle', async () => {
    await renderCharacterBuilder();
    const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0.99);

    await pressButton('Shuffle');
    randomSpy.mockRestore();

    expect(screen.getByRole('img', { name: /Skin: Very deep. Hair: Bun/ })).toBeOnTheScreen();
  });

  it('keeps the nickname on shuffle', async () => {
    await renderCharacterBuilder();
    await enterText('Nickname', 'Zee');

    await pressButton('Shuffle');

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Zee');
  });

  it('shows the saved nickname on Me', async () => {
    await renderCharacterBuilder();
    await enterText('Nickname', 'Zee');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Zee' })).toBeOnTheScreen();
  });

  it('reopens with the saved appearance', async () => {
    await renderCharacterBuilder();
    await selectOption('Hair', 'Afro');
    await pressButton('Save');

    await pressButton(/Character/);

    expect(screen.getByRole('img', { name: /Hair: Afro/ })).toBeOnTheScreen();
  });

  it('counts the nickname in code units', async () => {
    await renderCharacterBuilder();

    await enterText('Nickname', 'Zee🌙');

    expect(screen.getByText('5 / 20')).toBeOnTheScreen();
  });

  it('rejects a nickname of 21 code units at the field', async () => {
    await renderCharacterBuilder();
    await enterText('Nickname', `${'🌙'.repeat(10)}a`);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Keep it to 20 characters/);
  });

  it('shows an error and keeps the draft when the write fails', async () => {
    const { sqlite } = await renderCharacterBuilder();
    await selectOption('Hair', 'Afro');
    sqlite.failStatements(/COMMIT/);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByRole('radio', { name: 'Afro' })).toBeChecked();
  });

  it('asks before it discards a changed appearance', async () => {
    await renderCharacterBuilder();
    await selectOption('Hair', 'Afro');

    await pressButton('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});
