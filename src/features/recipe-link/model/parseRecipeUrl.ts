import {normalizeText} from '@/shared/lib/text';

const WEB_LINK = /https?:\/\/(\S+)/i;

// Excludes "user:password@", which would be sent as credentials.
const HOST_AND_PATH =
  /^[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+(?::\d+)?(?:[/?#]\S*)?$/u;

/**
 * Returns the HTTPS URL of the link in `text`, or `undefined`. The link may lack
 * its scheme, or sit in a sentence, as a share sheet copies it.
 */
export function parseRecipeUrl(text: string): string | undefined {
  const normalizedText = normalizeText(text);
  const address = WEB_LINK.exec(normalizedText)?.[1] ?? normalizedText;
  return HOST_AND_PATH.test(address) ? `https://${address}` : undefined;
}
