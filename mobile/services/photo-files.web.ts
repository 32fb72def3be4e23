import { createStore, delMany, get, keys, set } from 'idb-keyval';

const photos = createStore('food-training-tracker-photos', 'queued');

export async function keepPhoto(key: string, base64: string): Promise<void> {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  await set(key, new Blob([bytes], { type: 'image/jpeg' }), photos);
}

/** In base64, or undefined when it is gone. */
export async function readPhoto(key: string): Promise<string | undefined> {
  const blob = await get<Blob>(key, photos);
  if (!blob) return undefined;
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export async function removePhotos(keyPrefix: string): Promise<void> {
  const stored = await keys<string>(photos);
  await delMany(
    stored.filter((key) => key.startsWith(keyPrefix)),
    photos,
  );
}
