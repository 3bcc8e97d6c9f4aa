import {AISLE_PALETTE} from '@/entities/store/model/aislePalette';

/** Returns the palette's name for `color`, or the hex code of a custom one. */
export function getColorName(color: string): string {
  const hexCode = color.toUpperCase();
  return AISLE_PALETTE.find(entry => entry.color === hexCode)?.name ?? hexCode;
}
