import { render, renderAsync, screen } from '@testing-library/react-native';

import { CharacterPortrait } from '@/components/illustrations/character/CharacterPortrait';
import { GuideCover } from '@/components/illustrations/covers/GuideCover';
import { Diagram } from '@/components/illustrations/diagrams/Diagram';
import { Scene, SCENES } from '@/components/illustrations/scenes/Scene';
import { APPEARANCE_OPTIONS, DEFAULT_CHARACTER } from '@/constants/character';
import DIAGRAMS from '@/content/diagrams.json';
import { GUIDES } from '@/content/guides';
import { AppThemeProvider } from '@/context/AppThemeProvider';

const APPEARANCE_CASES = Object.entries(APPEARANCE_OPTIONS).flatMap(([attribute, options]) =>
  options.map((option) => [attribute, option.id]),
);

describe('illustrations', () => {
  it.each(GUIDES)('renders the cover of guide $id', ({ id }) => {
    expect(() => render(<GuideCover guideId={id} height={100} />)).not.toThrow();
  });

  it.each(Object.keys(SCENES))('renders the scene %s', (name) => {
    expect(() => render(<Scene name={name} height={100} />)).not.toThrow();
  });

  it.each(APPEARANCE_CASES)('renders a portrait whose %s is %s', (attribute, optionId) => {
    const character = { ...DEFAULT_CHARACTER, [attribute]: optionId };

    expect(() => render(<CharacterPortrait character={character} width={100} />)).not.toThrow();
  });

  it.each(DIAGRAMS)('renders the diagram $id as one labelled image', async (diagram) => {
    await renderAsync(<Diagram diagramId={diagram.id} />, { wrapper: AppThemeProvider });

    expect(screen.getByRole('img')).toHaveAccessibleName(diagram.textAlternative);
  });
});
