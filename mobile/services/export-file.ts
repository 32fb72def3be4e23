import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = (): Directory => new Directory(Paths.cache, 'export');

/** Opens the share sheet. The file stays, since Android's chosen app reads it after the sheet has closed. */
export async function offerJsonFile(name: string, json: string): Promise<void> {
  removeExport();
  folder().create();
  const file = new File(folder(), name);
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export function removeExport(): void {
  if (folder().exists) folder().delete();
}
