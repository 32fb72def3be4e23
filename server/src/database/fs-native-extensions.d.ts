// Releases after 1.4 ship their own types, but crash Node 20.
declare module 'fs-native-extensions' {
  export function tryLock(fileDescriptor: number): boolean;
}
