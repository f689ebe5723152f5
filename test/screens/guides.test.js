import { fireEventAsync, screen } from '@testing-library/react-native';

import { doublePressControl, pressButton, pressControl } from '@/test/actions';
import { buildGuideProgress } from '@/test/builders/learn';
import { pressHardwareBack } from '@/test/deviceEvents';
import { navigateTo, renderApp, restartApp } from '@/test/renderApp';

const READ_CHECKBOX_NAME = 'I’ve read this guide';
const CONTENT_HEIGHT = 5000;
const FOOTER_HEIGHT = 1000;
const VIEWPORT_HEIGHT = 800;
const ARTICLE_END_OFFSET = CONTENT_HEIGHT - FOOTER_HEIGHT - VIEWPORT_HEIGHT;

function renderGuide(guideId, readGuideIds = []) {
  return renderApp({
    url: `/guides/${guideId}`,
    records: { guideProgress: buildGuideProgress(readGuideIds) },
  });
}

function getReadCheckbox() {
  return screen.getByRole('checkbox', { name: READ_CHECKBOX_NAME });
}

// Both events bubble from the checkbox: the first to the footer, the second to the scroll view.
async function scrollToOffset(offsetY) {
  await fireEventAsync(getReadCheckbox(), 'layout', {
    nativeEvent: { layout: { height: FOOTER_HEIGHT } },
  });
  await fireEventAsync.scroll(getReadCheckbox(), {
    nativeEvent: {
      contentOffset: { y: offsetY },
      contentSize: { height: CONTENT_HEIGHT },
      layoutMeasurement: { height: VIEWPORT_HEIGHT },
    },
  });
}

describe('guide content', () => {
  it.each([
    ['group and reading time', /^Periods · \d min read$/],
    ['reassurance', /there’s no wrong way to feel/],
    ['last section expanded', /Your second period might come in a month/],
    ['step numbers', '7.'],
    ['warning signs', /if you have no period by 15/],
    ['emergency signs', 'You have sudden, very bad tummy pain.'],
    ['sources', 'UNICEF Australia'],
    ['education notice', 'Alcove is for learning. It is not medical advice.'],
  ])('shows the %s', async (_, expectedText) => {
    await renderGuide('first-period');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the diagram of a section', async () => {
    await renderGuide('first-period');

    expect(screen.getByRole('img', { name: /^Five drops show the colours/ })).toBeOnTheScreen();
  });

  it('omits the emergency box from a guide without emergency signs', async () => {
    await renderGuide('puberty-basics');

    expect(screen.queryByText('When it’s an emergency')).not.toBeOnTheScreen();
  });

  it('collapses a section', async () => {
    await renderGuide('first-period');

    await pressButton('What happens next');

    expect(screen.queryByText(/Your second period might come/)).not.toBeOnTheScreen();
  });

  it('applies a new text size to the open guide', async () => {
    await renderGuide('growth');

    await pressButton('Change text size');
    await pressControl('radio', 'Largest');
    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Growing taller' })).toHaveStyle({ fontSize: 39 });
  });

  it('shows the not-found screen for an unknown id', async () => {
    await renderGuide('unknown');

    expect(screen.getByText('That page isn’t here')).toBeOnTheScreen();
  });
});

describe('guide navigation', () => {
  it.each([
    ['Get help', '/help'],
    [/Try the quiz/, '/quiz/session?guideId=breast-development'],
    [/My breasts are just starting/, '/checker/breast-bud'],
  ])('button %s opens %s', async (buttonName, expectedUrl) => {
    await renderGuide('breast-development');

    await pressButton(buttonName);

    expect(screen).toHavePathnameWithParams(expectedUrl);
  });

  it('shows the remaining related questions on request', async () => {
    await renderGuide('period-pain');

    await pressButton(/^Show \d+ more questions$/);

    expect(screen.getAllByText('Needs help right now')).not.toHaveLength(0);
  });
});

describe('glossary links', () => {
  it('links a repeated word once', async () => {
    await renderGuide('first-period');

    expect(screen.getAllByRole('link', { name: 'womb' })).toHaveLength(1);
  });

  it('shows the definition without leaving the guide', async () => {
    await renderGuide('first-period');

    await pressControl('link', 'womb');

    expect(screen.getByText(/^The hollow, pear-shaped part/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/guides/first-period');
  });

  it('does not claim the touch responder from the scroll view of a definition', async () => {
    await renderGuide('first-period');

    await pressControl('link', 'womb');

    expect(screen.getByLabelText('Womb').props.onStartShouldSetResponder).toBeUndefined();
  });

  it('returns from a definition to the guide on the hardware back button', async () => {
    await renderGuide('first-period');
    await pressControl('link', 'womb');

    await pressHardwareBack();

    expect(screen.getByRole('link', { name: 'womb' })).toBeOnTheScreen();
  });
});

describe('guide progress', () => {
  it('leaves the guide unread before the end of the article', async () => {
    await renderGuide('growth');

    await scrollToOffset(ARTICLE_END_OFFSET - 1);

    expect(getReadCheckbox()).not.toBeChecked();
  });

  it('marks the guide read at the end of the article', async () => {
    await renderGuide('growth');

    await scrollToOffset(ARTICLE_END_OFFSET);

    expect(getReadCheckbox()).toBeChecked();
  });

  it('keeps a guide unread on scrolling after the reader unticks it', async () => {
    await renderGuide('growth', ['growth']);
    await pressControl('checkbox', READ_CHECKBOX_NAME);

    await scrollToOffset(ARTICLE_END_OFFSET);

    expect(getReadCheckbox()).not.toBeChecked();
  });

  it('keeps the first readAt when a guide is read again', async () => {
    const { sqlite } = await renderGuide('growth', ['growth']);

    await scrollToOffset(ARTICLE_END_OFFSET);

    expect(sqlite.selectRows('SELECT readAt FROM guideProgress')).toEqual([
      { readAt: '2026-03-01T09:00:00.000Z' },
    ]);
  });

  it('updates the count on the Learn tab', async () => {
    await renderApp({ url: '/learn' });
    await navigateTo('/guides/growth');

    await pressControl('checkbox', READ_CHECKBOX_NAME);
    await pressButton('Back');

    expect(screen.getByText('1 of 18 read')).toBeOnTheScreen();
  });

  it('keeps a guide read after a restart', async () => {
    const adapters = await renderGuide('growth');
    await pressControl('checkbox', READ_CHECKBOX_NAME);

    await restartApp(adapters, '/guides/growth');

    expect(getReadCheckbox()).toBeChecked();
  });

  it('marks the guide read on a double tap', async () => {
    await renderGuide('growth');

    await doublePressControl('checkbox', READ_CHECKBOX_NAME);

    expect(getReadCheckbox()).toBeChecked();
  });

  it('shows an error and stays unread when the write fails', async () => {
    const { sqlite } = await renderGuide('growth');
    sqlite.failStatements(/COMMIT/);

    await pressControl('checkbox', READ_CHECKBOX_NAME);

    expect(screen.getByText('Couldn’t save, try again')).toBeOnTheScreen();
    expect(getReadCheckbox()).not.toBeChecked();
  });
});
