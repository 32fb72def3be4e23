import { deviceOnlyStore } from './device-only-store';

/** What is in the composer. It survives leaving the screen and closing the app. */
export const useDraft = deviceOnlyStore('draft', { text: '', dictated: false });
