import TextRecognition from '@react-native-ml-kit/text-recognition';

import {textRecognizer} from './textRecognizer';

const IMAGE_URI = 'file:///tmp/list.jpg';
const FRAME = {left: 10, top: 20, width: 300, height: 40};
const RECT = {x: 10, y: 20, w: 300, h: 40};

function stubBlocks(blocks) {
  return jest.spyOn(TextRecognition, 'recognize').mockResolvedValue({blocks});
}

it('passes the file URI unchanged', async () => {
  const recognize = stubBlocks([]);

  await textRecognizer.recognizeLines(IMAGE_URI);

  expect(recognize).toHaveBeenCalledWith(IMAGE_URI);
});

it('returns the lines of every block with their rectangles', async () => {
  stubBlocks([
    {lines: [{text: 'milk', frame: FRAME}]},
    {lines: [{text: 'eggs', frame: {...FRAME, top: 80}}]},
  ]);

  expect(await textRecognizer.recognizeLines(IMAGE_URI)).toEqual([
    {text: 'milk', rect: RECT},
    {text: 'eggs', rect: {...RECT, y: 80}},
  ]);
});

it.each([
  [FRAME, RECT],
  [undefined, {x: 0, y: 0, w: 0, h: 0}],
])(
  'keeps a frameless line of a block with the frame %j',
  async (frame, rect) => {
    stubBlocks([{frame, lines: [{text: 'milk'}]}]);

    expect(await textRecognizer.recognizeLines(IMAGE_URI)).toEqual([
      {text: 'milk', rect},
    ]);
  },
);
