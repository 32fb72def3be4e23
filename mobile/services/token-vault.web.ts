import type { Tokens } from '@tracker/core/api/account';

const TOKENS_KEY = 'tokens';

export async function readTokens(): Promise<Tokens | null> {
  return JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null') as Tokens | null;
}

export async function writeTokens(tokens: Tokens | null): Promise<void> {
  localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
}
