// Plain constants, apart from the schemas, so that the app can start without loading zod.

export const LOCALES = ['en', 'es', 'fr', 'ja', 'ko', 'zh-Hans', 'zh-Hant'] as const;
export type Locale = (typeof LOCALES)[number];

export const TONES = ['warm', 'soft', 'sharp'] as const;
export type Tone = (typeof TONES)[number];

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const TIERS = ['free', 'trial', 'subscribed', 'expired'] as const;
export type Tier = (typeof TIERS)[number];

export const ENTRY_SOURCES = ['text', 'voice', 'photo', 'label', 'usual', 'manual'] as const;
export type EntrySource = (typeof ENTRY_SOURCES)[number];

/** Where an item's numbers came from: your number, your usual, as last time, estimate. */
export const ITEM_ORIGINS = ['stated', 'usual', 'own', 'estimate'] as const;
export type ItemOrigin = (typeof ITEM_ORIGINS)[number];

export const FOOD_ORIGINS = ['catalogue', 'model', 'stated', 'label', 'corrected'] as const;
export type FoodOrigin = (typeof FOOD_ORIGINS)[number];

export const MEMORY_KINDS = ['restriction', 'preference', 'goal', 'fact'] as const;
export type MemoryKind = (typeof MEMORY_KINDS)[number];

export const MESSAGE_KINDS = ['chat', 'plate', 'menu'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

export const INTENSITIES = ['easy', 'moderate', 'hard'] as const;
export type Intensity = (typeof INTENSITIES)[number];

/** What a food contains, and what a restriction rules out. */
export const DIET_TAGS = [
  'meat',
  'pork',
  'beef',
  'poultry',
  'fish',
  'shellfish',
  'egg',
  'dairy',
  'gluten',
  'peanut',
  'treeNut',
  'soy',
  'sesame',
  'alcohol',
  'honey',
  'caffeine',
] as const;
export type DietTag = (typeof DIET_TAGS)[number];

export const MEASURED_UNITS = ['g', 'kg', 'oz', 'lb', 'ml', 'l', 'floz'] as const;
export type MeasuredUnit = (typeof MEASURED_UNITS)[number];

export const HOUSEHOLD_UNITS = [
  'piece',
  'small',
  'medium',
  'large',
  'mini',
  'slice',
  'cup',
  'tbsp',
  'tsp',
  'bowl',
  'plate',
  'glass',
  'mug',
  'can',
  'bottle',
  'carton',
  'pot',
  'bag',
  'packet',
  'bar',
  'scoop',
  'handful',
  'serving',
  'shot',
  'pint',
  'stick',
  'skewer',
  'fillet',
  'whole',
  'bite',
  'leaf',
  'clove',
  'wedge',
  'square',
  'pat',
  'splash',
] as const;
export type HouseholdUnit = (typeof HOUSEHOLD_UNITS)[number];

export const UNITS = [...MEASURED_UNITS, ...HOUSEHOLD_UNITS] as const;
export type Unit = (typeof UNITS)[number];
