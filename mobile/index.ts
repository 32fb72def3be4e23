import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { Root } from '@/app/root';

// In a browser, Apple's answer opens the app in a pop-up, which only hands it to the page that asked.
if (maybeCompleteAuthSession().type !== 'success') registerRootComponent(Root);
