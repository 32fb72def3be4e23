// Everything that the opening screen does not need. It is one bundle, because Metro moves whatever
// two lazy bundles share into one that loads at start.
export { CameraScreen } from '@/features/camera/camera-screen';
export { ChatScreen } from '@/features/chat/chat-screen';
export { ComposerConsentSheet } from '@/features/composer/composer-consent-sheet';
export { EntryScreen } from '@/features/entry/entry-screen';
export { OnboardingScreen } from '@/features/onboarding/onboarding-screen';
export { PaywallScreen } from '@/features/paywall/paywall-screen';
export { SettingsScreen } from '@/features/settings/settings-screen';
export { TodayDateSheet } from '@/features/today/today-date-sheet';
