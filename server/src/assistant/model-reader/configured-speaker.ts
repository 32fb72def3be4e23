import { createLog } from '../../log';
import { connectModel } from '../../model/connect-model';
import { readSettings, type Environment } from '../../settings';
import type { Reply } from '../compose-reply';
import type { Conversation } from '../conversation';
import { readMessage } from '../built-in/read-message';
import { needsModel } from '../model-seam';
import { EMPTY_READING } from '../reading';
import { modelReaderOf } from './model-reader';

export type Speaker = (conversation: Conversation, text: string) => Promise<Reply>;

const CONSENT = { id: 'modelConsent', modelConsent: 'granted' };

/** For benchmarks: answers as the server would for a consenting user, with the model that MODEL_* name. */
export function configuredSpeaker(environment: Environment): Speaker | undefined {
  const model = connectModel(readSettings(environment).model, createLog('warn'));
  if (!model) return undefined;
  const read = modelReaderOf(model);
  return async (conversation, text) => {
    conversation.add('preference', CONSENT);
    const turn = conversation.turn(text);
    const builtIn = readMessage(turn);
    const reading = needsModel(turn, builtIn) ? await read(turn, builtIn) : builtIn;
    return conversation.say(text, {}, reading ?? EMPTY_READING);
  };
}
