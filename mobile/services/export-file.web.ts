let fileUrl = '';

/** Starts a download. */
export async function offerJsonFile(name: string, json: string): Promise<void> {
  removeExport();
  fileUrl = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: fileUrl, download: name }).click();
}

export function removeExport(): void {
  URL.revokeObjectURL(fileUrl);
}
