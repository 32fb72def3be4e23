/** A browser has no widget, reminders or health platform. */
export function startPhoneDuties(): void {}
