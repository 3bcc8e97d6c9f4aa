import type {
  RecognizedLine,
  TextRecognizer,
} from '@/shared/services/TextRecognizer';

import {createModeControl, type ModeControl} from './ModeControl';
import {
  LIST_MODES,
  simulateListResponse,
  type ListMode,
} from './simulateListResponse';

const TWO_COLUMN_NOTE: RecognizedLine[] = [
  ['Shopping list'],
  ['6 apples', '2 l milk'],
  ['spinach', 'butter'],
  ['3 lemons', 'dish soap'],
].flatMap((cells, rowIndex) =>
  cells.map((text, columnIndex) => ({
    text,
    rect: {x: columnIndex * 600, y: rowIndex * 90, w: text.length * 30, h: 60},
  })),
);

export interface FakeTextRecognizer extends TextRecognizer {
  mode: ModeControl<ListMode>;
}

export function createFakeTextRecognizer(): FakeTextRecognizer {
  const mode = createModeControl(LIST_MODES);

  return {
    mode,
    recognizeLines: () => simulateListResponse(mode.get(), TWO_COLUMN_NOTE),
  };
}
