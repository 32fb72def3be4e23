import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ServerConfig } from '@tracker/core/api/account';
import type { Locale, ThemeChoice } from '@tracker/core/records/vocabulary';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { request } from '@/services/http';

interface DeviceState {
  deviceId: string;
  /** Copies of the account's choices, so that they apply before sign-in and before the first frame. */
  theme: ThemeChoice;
  locale: Locale | null;
  server: ServerConfig | null;
  /** The account that local sign-in gave, until Sign in with Apple has adopted it. */
  localUserId: string | null;
}

/** What this device keeps whoever is signed in. public/index.html reads `theme` from it too. */
export const useDevice = create<DeviceState>()(
  persist(
    (): DeviceState => ({
      deviceId: randomUUID(),
      theme: 'system',
      locale: null,
      server: null,
      localUserId: null,
    }),
    {
      name: 'device',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

export async function refreshServerConfig(): Promise<ServerConfig> {
  const server = await request<ServerConfig>('GET', '/config');
  useDevice.setState({ server });
  return server;
}
