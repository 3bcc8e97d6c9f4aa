const CSS_URL = /url\("([^"]+)"\)/;

/** An SVG image loads no external resource, so a font must be embedded. */
async function getSelfContainedCss(rule: CSSRule): Promise<string> {
  const url = CSS_URL.exec(rule.cssText)?.[1];
  if (!url) {
    return rule.cssText;
  }
  const bytes = await (await fetch(url)).bytes();
  return rule.cssText.replace(url, `data:;base64,${bytes.toBase64()}`);
}

/** Draws `element` through an SVG `foreignObject`, and returns a base64 PNG. */
export async function captureElement(
  element: HTMLElement,
  pixelWidth: number,
): Promise<string> {
  const {offsetWidth, offsetHeight} = element;
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  const style = document.createElement('style');
  style.append(...(await Promise.all(rules.map(getSelfContainedCss))));
  const markup = [style, element]
    .map(node => new XMLSerializer().serializeToString(node))
    .join('');

  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${offsetWidth}" height="${offsetHeight}"><foreignObject width="100%" height="100%">${markup}</foreignObject></svg>`,
  )}`;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = pixelWidth;
  canvas.height = (pixelWidth * offsetHeight) / offsetWidth;
  canvas.getContext('2d')!.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/png').split(',')[1];
}
