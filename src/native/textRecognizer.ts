import TextRecognition from '@react-native-ml-kit/text-recognition';

import type {TextRecognizer} from '@/shared/services/TextRecognizer';

const EMPTY_FRAME = {left: 0, top: 0, width: 0, height: 0};

export const textRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    const {blocks} = await TextRecognition.recognize(imageUri);
    return blocks.flatMap(block =>
      // Android omits the frame when ML Kit has no bounding box.
      block.lines.map(({text, frame = block.frame ?? EMPTY_FRAME}) => ({
        text,
        rect: {x: frame.left, y: frame.top, w: frame.width, h: frame.height},
      })),
    );
  },
};
