import type { ServerConfig } from '@tracker/core/api/account';

import type { Settings } from './settings';

export function serverConfig({ apple, appStore, localPassphrase, model }: Settings): ServerConfig {
  const withoutStore = apple ? 'none' : 'local';
  return {
    signIn: apple
      ? {
          method: 'apple',
          clientId: apple.servicesId,
          redirectUri: apple.redirectUri,
          authorizeUrl: `${apple.issuer}/auth/authorize`,
        }
      : { method: 'local', needsPassphrase: localPassphrase !== undefined },
    billing: appStore ? { store: 'appStore', productId: appStore.productId } : { store: withoutStore },
    hasModel: model !== undefined,
  };
}
