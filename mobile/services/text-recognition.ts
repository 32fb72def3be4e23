import TextRecognition, { TextRecognitionScript, type TextLine } from '@react-native-ml-kit/text-recognition';
import type { RecognisedLine } from '@tracker/core/labels/text-rows';
import type { Locale } from '@tracker/core/records/vocabulary';

/** A label is one table, whose rows cross the picture; a menu may have several columns. */
export type PageLayout = 'table' | 'columns';

// Each of these reads Latin letters too.
const SCRIPTS: Partial<Record<Locale, TextRecognitionScript>> = {
  ja: TextRecognitionScript.JAPANESE,
  ko: TextRecognitionScript.KOREAN,
  'zh-Hans': TextRecognitionScript.CHINESE,
  'zh-Hant': TextRecognitionScript.CHINESE,
};

function placeOf({ cornerPoints, frame }: TextLine): RecognisedLine['place'] {
  if (cornerPoints) {
    const [topLeft, topRight, bottomRight, bottomLeft] = cornerPoints;
    return {
      x: (topLeft.x + bottomRight.x) / 2,
      y: (topLeft.y + bottomRight.y) / 2,
      height: bottomLeft.y - topLeft.y,
      slope: (topRight.y - topLeft.y) / Math.max(1, topRight.x - topLeft.x),
    };
  }
  if (!frame) return null;
  return { x: frame.left + frame.width / 2, y: frame.top + frame.height / 2, height: frame.height, slope: 0 };
}

/** Runs on the device. ML Kit finds the layout by itself. */
export async function recogniseText(
  uri: string,
  locale: Locale,
  _layout: PageLayout,
): Promise<RecognisedLine[]> {
  const { blocks } = await TextRecognition.recognize(uri, SCRIPTS[locale]);
  return blocks.flatMap(({ lines }) => lines.map((line) => ({ text: line.text, place: placeOf(line) })));
}
