import { textRows } from '@tracker/core/labels/text-rows';
import { NativeModules } from 'react-native';

const framed = (text: string, left: number, top: number) => ({
  text,
  frame: { left, top, width: 80, height: 20 },
});
const cornered = (text: string, x: number, y: number) => ({
  text,
  cornerPoints: [
    { x, y },
    { x: x + 80, y },
    { x: x + 80, y: y + 20 },
    { x, y: y + 20 },
  ],
});

it('asks ML Kit for the language’s script, and joins a row that it split across blocks', async () => {
  const recognize = jest.fn(async () => ({
    blocks: [
      { lines: [framed('熱量', 0, 0), framed('脂質', 0, 30)] },
      { lines: [cornered('200kcal', 300, 2), cornered('8g', 300, 31)] },
    ],
  }));
  NativeModules.TextRecognition = { recognize };
  const { recogniseText } = await import('../text-recognition');
  expect(textRows(await recogniseText('file:///label.jpg', 'ja', 'table'))).toEqual([
    '熱量 200kcal',
    '脂質 8g',
  ]);
  expect(recognize).toHaveBeenCalledWith('file:///label.jpg', 'Japanese');
});
