import { confirmCard } from '@tracker/core/cards/confirm';
import { stampChanges } from '@tracker/core/sync/changes';
import { afterAll } from 'vitest';

import { message } from '../../../__tests__/support';
import { createLog } from '../../../log';
import { startScriptedModel } from '../../../stand-in/scripted-model';
import { startStandIn } from '../../../stand-in/stand-in';

export const FAILED = {
  failed: true,
  text: "Couldn't read that, try again or type it",
  rows: [],
  allowance: { messagesUsed: 0, photosUsed: 0 },
};

export function newFood(englishName, kcal, fields = {}) {
  const per100g = { kcal, proteinG: kcal / 40, carbG: kcal / 5, fatG: kcal / 90 };
  return { englishName, per100g, portionGrams: 100, dietTags: [], ...fields };
}

/** The real server and a scripted model, over HTTP, for a whole test file. */
export async function serverWithModel() {
  const model = await startScriptedModel();
  const logged: string[] = [];
  const log = createLog('info', { write: (line) => logged.push(line) });
  const server = await startStandIn({ environment: model.environment, log });
  afterAll(() => Promise.all([server.close(), model.close()]));

  async function device(name?: string, modelConsent = 'granted') {
    const client = await server.signIn(name);
    await client.push([{ table: 'preference', id: 'modelConsent', modelConsent }]);
    const send = async (request, ...replies) => {
      model.script(...replies);
      return (await client.post('/chat', request)).body;
    };
    return {
      client,
      send,
      say: (text, ...replies) => send(message(text), ...replies),
      rows: async (table) => (await client.pullAll()).filter((row) => row.table === table && !row.deleted),
      confirm: async ({ rows }) => {
        const stored = await client.pullAll();
        const find = (ref) => stored.find(({ table, id }) => table === ref.table && id === ref.id);
        const card = rows.find((row) => row.table === 'card' && row.status === 'pending');
        await client.push(stampChanges(confirmCard(card, find), find, Date.now()));
      },
      remove: (table, id) =>
        client.push([{ table, id, deleted: true, updatedAt: new Date(Date.now() + 5000).toISOString() }]),
    };
  }
  return { model, device, logged };
}
