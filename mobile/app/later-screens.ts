// Everything that the opening screen does not need. It is one bundle, because Metro moves whatever
// two lazy bundles share into one that loads at start.

// Run as the bundle arrives, rather than under the first tap that opens Chat or a sheet.
import '@gorhom/bottom-sheet';
import 'formik';
import 'react-native-markdown-display';

export { AboutScreen } from '@/features/about/about-screen';
export { ActivityScreen } from '@/features/activity/activity-screen';
export { CalendarScreen } from '@/features/calendar/calendar-screen';
export { CameraScreen } from '@/features/camera/camera-screen';
export { ChatScreen } from '@/features/chat/chat-screen';
export { ComposerConsentSheet } from '@/features/composer/composer-consent-sheet';
export { EntryScreen } from '@/features/entry/entry-screen';
export { MemoryScreen } from '@/features/memory/memory-screen';
export { OnboardingScreen } from '@/features/onboarding/onboarding-screen';
export { PaywallScreen } from '@/features/paywall/paywall-screen';
export { PlanScreen } from '@/features/plan/plan-screen';
export { SessionScreen } from '@/features/session/session-screen';
export { SettingsScreen } from '@/features/settings/settings-screen';
export { SignInApple } from '@/features/sign-in/sign-in-apple';
export { TodayDateSheet } from '@/features/today/today-date-sheet';
export { TrendsScreen } from '@/features/trends/trends-screen';
export { UsualsScreen } from '@/features/usuals/usuals-screen';
