import TextRecognition from '@react-native-ml-kit/text-recognition';
import {receiptReader} from './receiptReader';

jest.mock('@react-native-ml-kit/text-recognition', () => ({
  recognize: jest.fn(),
}));

const UPRIGHT_LINES = [
  {text: 'Lager', frame: {left: 0, top: 0, width: 50, height: 10}},
  {text: '6.50', frame: {left: 80, top: 0, width: 20, height: 10}},
  {text: 'Total', frame: {left: 0, top: 30, width: 40, height: 10}},
];

/** Builds ML Kit's line for an image whose stored pixels differ from the upright ones by `transformPoint`. */
function buildTextLine(
  {text, frame: {left, top, width, height}},
  transformPoint,
) {
  const cornerPoints = [
    transformPoint(left, top),
    transformPoint(left + width, top),
    transformPoint(left + width, top + height),
    transformPoint(left, top + height),
  ];
  const [start, , end] = cornerPoints;
  const frame = {
    left: Math.min(start.x, end.x),
    top: Math.min(start.y, end.y),
    width: Math.abs(end.x - start.x),
    height: Math.abs(end.y - start.y),
  };
  return {text, frame, cornerPoints};
}

function readTextLines(textLines) {
  TextRecognition.recognize.mockResolvedValue({
    blocks: textLines.map(line => ({lines: [line]})),
  });
  return receiptReader.readLines('file:///receipt.jpg');
}

it.each([
  [0, (x, y) => ({x, y})],
  [90, (x, y) => ({x: 40 - y, y: x})],
  [180, (x, y) => ({x: 100 - x, y: 40 - y})],
  [270, (x, y) => ({x: y, y: 100 - x})],
])(
  'returns upright frames for pixels rotated by %i degrees',
  async (_degrees, transformPoint) => {
    const textLines = UPRIGHT_LINES.map(line =>
      buildTextLine(line, transformPoint),
    );
    expect(await readTextLines(textLines)).toEqual(UPRIGHT_LINES);
  },
);

it('keeps frames that have no corner points', async () => {
  expect(await readTextLines(UPRIGHT_LINES)).toEqual(UPRIGHT_LINES);
});

it('skips a line without a frame', async () => {
  expect(await readTextLines([{text: 'Lager'}])).toEqual([]);
});

it('rejects when recognition fails', async () => {
  TextRecognition.recognize.mockRejectedValue(
    new Error('Text recognition failed'),
  );
  await expect(receiptReader.readLines('file:///receipt.jpg')).rejects.toThrow(
    'Text recognition failed',
  );
});
