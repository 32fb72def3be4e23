import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

export const MAX_PICTURE_MB = 30;

/** The longest side in pixels. Small print needs more than a plate does. */
const LONGEST_SIDE = { food: 1280, print: 2000 };
const JPEG_QUALITY = 0.8;

export interface Picture {
  uri: string;
  /** In bytes, where the source says. */
  fileSize?: number;
}

/** Null when the user chose none. The system's picker needs no permission. */
export async function pickPicture(): Promise<Picture | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0] ?? null;
}

export function isTooLarge({ fileSize = 0 }: Picture): boolean {
  return fileSize > MAX_PICTURE_MB * 1_000_000;
}

/** An upright, downscaled JPEG. Drawing it afresh leaves the location and other metadata behind. */
export async function redrawPicture(
  { uri }: Picture,
  subject: keyof typeof LONGEST_SIDE,
): Promise<{ uri: string; base64: string }> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  const longest = LONGEST_SIDE[subject];
  if (Math.max(width, height) > longest)
    context.resize(width > height ? { width: longest } : { height: longest });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  return { uri: saved.uri, base64: saved.base64 ?? '' };
}
