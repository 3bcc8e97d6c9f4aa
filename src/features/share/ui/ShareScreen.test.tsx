import {screen} from '@testing-library/react-native';

import {createSampleItems} from '@dev/scenarios/sampleItems';
import {SPECIAL_NAMES} from '@dev/scenarios/shareScenarios';
import {WEEKLY_LIST} from '@dev/scenarios/tripScenarios';
import {advanceTimers, pressButton, renderApp} from '@dev/testing/renderApp';

async function openShare(scenario = {}) {
  const {sharing, viewCapture, pdfPrinter} = await renderApp({
    ...WEEKLY_LIST,
    ...scenario,
  });
  await pressButton('Share');
  return {
    shareText: jest.spyOn(sharing, 'shareText'),
    shareFile: jest.spyOn(sharing, 'shareFile'),
    captureView: jest.spyOn(viewCapture, 'captureView'),
    printHtml: jest.spyOn(pdfPrinter, 'printHtml'),
  };
}

describe('every format', () => {
  it('shares the list as text', async () => {
    const {shareText} = await openShare();

    await pressButton('Text');

    expect(shareText.mock.lastCall[0].message).toContain(
      'Produce:\n☐ Onions (3)',
    );
  });

  it.each([
    ['Image', 'image/png'],
    ['PDF', 'application/pdf'],
  ])("shares the %s under the store's name", async (buttonName, mimeType) => {
    const {shareFile} = await openShare();

    await pressButton(buttonName);

    expect(shareFile.mock.lastCall[0]).toMatchObject({
      title: 'Shopping list · Corner Fresh',
      file: {mimeType},
    });
  });

  it.each([
    ['Text', 'sharing', "Couldn't share the text. Try again."],
    ['Image', 'viewCapture', "Couldn't share the image. Try again."],
    ['PDF', 'pdfPrinter', "Couldn't share the PDF. Try again."],
  ])('reports %s when %s fails', async (buttonName, serviceName, expected) => {
    await openShare({modes: {[serviceName]: 'failing'}});

    await pressButton(buttonName);

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  it('ignores a second press during an export', async () => {
    const {printHtml} = await openShare({modes: {pdfPrinter: 'slow'}});

    await pressButton('PDF');
    await pressButton('PDF');

    expect(printHtml).toHaveBeenCalledTimes(1);
  });
});

describe('the image', () => {
  it.each([
    [720, false],
    [1440, true],
  ])('is %d px wide when isPro is %s', async (expectedWidth, isPro) => {
    const {captureView} = await openShare({isPro});

    await pressButton('Image');

    expect(captureView.mock.lastCall[1]).toBe(expectedWidth);
  });

  it.each(SPECIAL_NAMES)('shows %s as text', async name => {
    await openShare({items: [{name}]});

    expect(screen.getByText(name)).toBeVisible();
  });

  it('is refused for a list that is too long', async () => {
    await openShare({items: createSampleItems(300)});

    expect(screen.getByRole('button', {name: /^Image, /})).toBeDisabled();
    expect(screen.getByText(/too long for one image/)).toBeVisible();
  });
});

describe('the PDF', () => {
  it('opens the Paywall on the free plan', async () => {
    await openShare({isPro: false});

    await pressButton('PDF');

    expect(screen.getByRole('button', {name: 'Subscribe'})).toBeVisible();
  });

  it('is printed after the user subscribes', async () => {
    const {printHtml} = await openShare({isPro: false});
    await pressButton('PDF');

    await pressButton('Subscribe');
    await advanceTimers(1000);

    expect(printHtml).toHaveBeenCalledTimes(1);
  });

  it('embeds the captured map', async () => {
    const {printHtml} = await openShare();

    await pressButton('PDF');

    expect(printHtml.mock.lastCall[0]).toContain('src="data:image/png;base64,');
  });

  it('has no map when no store is chosen', async () => {
    const {printHtml} = await openShare({storeId: undefined});

    await pressButton('PDF');

    expect(printHtml.mock.lastCall[0]).not.toContain('<img');
  });
});
