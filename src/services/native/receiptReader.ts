import TextRecognition, {
  type TextLine,
} from '@react-native-ml-kit/text-recognition';
import type {ReceiptLine} from '../../utils/receipt/types';
import type {ReceiptReader} from '../device/photos';

export const receiptReader: ReceiptReader = {
  async readLines(uri) {
    const {blocks} = await TextRecognition.recognize(uri);
    const textLines = blocks.flatMap(block => block.lines);
    const lines = textLines.flatMap(({text, frame}) =>
      frame ? [{text, frame}] : [],
    );
    // On iOS, frames refer to the stored pixels and ignore the EXIF orientation.
    return rotateCounterclockwise(lines, countQuarterTurns(textLines));
  },
};

/** The clockwise rotation of the text, from 0 to 3. The first two corner points are a line's top edge. */
function countQuarterTurns(lines: TextLine[]): number {
  const direction = {x: 0, y: 0};
  for (const {cornerPoints} of lines) {
    if (cornerPoints) {
      direction.x += cornerPoints[1].x - cornerPoints[0].x;
      direction.y += cornerPoints[1].y - cornerPoints[0].y;
    }
  }
  const angle = Math.atan2(direction.y, direction.x);
  return (Math.round(angle / (Math.PI / 2)) + 4) % 4;
}

function rotateCounterclockwise(
  lines: ReceiptLine[],
  quarterTurnCount: number,
): ReceiptLine[] {
  if (quarterTurnCount === 0) {
    return lines;
  }
  const rightEdge = Math.max(
    ...lines.map(({frame}) => frame.left + frame.width),
  );
  const rotatedLines = lines.map(({text, frame}) => ({
    text,
    frame: {
      left: frame.top,
      top: rightEdge - frame.left - frame.width,
      width: frame.height,
      height: frame.width,
    },
  }));
  return rotateCounterclockwise(rotatedLines, quarterTurnCount - 1);
}
