/** react-native-web's announcement does nothing, so this writes to index.html's live region. */
export function announce(text: string): void {
  document.getElementById('announcer')?.replaceChildren(text);
}
