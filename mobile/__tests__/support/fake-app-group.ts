/** What the widget would read, by key. */
export const appGroup = new Map<string, string>();

export class ExtensionStorage {
  static reloadWidget = jest.fn();

  set(key: string, value: string) {
    appGroup.set(key, value);
  }

  remove(key: string) {
    appGroup.delete(key);
  }
}
