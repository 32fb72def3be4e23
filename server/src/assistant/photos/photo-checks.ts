import type { ChatRequest } from '@tracker/core/api/chat';

import { Problem } from '../../http/problem';

const MAX_PHOTO_MB = 4;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

export function isJpeg(base64: string): boolean {
  return Buffer.from(base64.slice(0, 4), 'base64').equals(JPEG_START);
}

/** Refuses a photo that is too large, or that does not say what it is of. */
export function checkPhoto({ photo, kind = 'chat' }: ChatRequest): void {
  if (!photo) return;
  if (kind === 'chat') throw new Problem(400, 'invalid_request', 'A photo needs the kind plate or menu.');
  if (Buffer.byteLength(photo, 'base64') > MAX_PHOTO_MB * 1024 * 1024) {
    throw new Problem(413, 'too_large', `The photo is larger than ${MAX_PHOTO_MB} MB.`);
  }
}

/** True of a plate, and of a menu whose lines were not recognised on the device. */
export function needsSight({ kind, text }: ChatRequest): boolean {
  return kind === 'plate' || (kind === 'menu' && text.trim() === '');
}
