import { Directory, File, Paths } from 'expo-file-system';

function folder(): Directory {
  const directory = new Directory(Paths.document, 'queued-photos');
  directory.create({ idempotent: true });
  return directory;
}

function fileName(key: string): string {
  return key.replaceAll('/', '_');
}

export async function keepPhoto(key: string, base64: string): Promise<void> {
  new File(folder(), fileName(key)).write(base64, { encoding: 'base64' });
}

/** In base64, or undefined when it is gone. */
export async function readPhoto(key: string): Promise<string | undefined> {
  const file = new File(folder(), fileName(key));
  return file.exists ? file.base64() : undefined;
}

export async function removePhotos(keyPrefix: string): Promise<void> {
  for (const file of folder().list()) if (file.name.startsWith(fileName(keyPrefix))) file.delete();
}
