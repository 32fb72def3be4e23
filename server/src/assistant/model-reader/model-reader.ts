import type { Model } from '../../model/model';
import type { ModelReader } from '../model-seam';
import { readPhoto } from '../photos/read-photo';
import { chatAnswerSchema } from './answer-schema';
import { briefingFor } from './briefing';
import { CHAT_INSTRUCTIONS } from './instructions';
import { toReading } from './to-reading';

/** Reads each message or photo with one structured call. */
export function modelReaderOf(model: Model): ModelReader {
  return async (turn, builtIn) => {
    if ((turn.request.kind ?? 'chat') !== 'chat') return readPhoto(model, turn);
    // Someone with chest pain does not wait for a model.
    if (builtIn.concern === 'emergency') return builtIn;
    const briefing = briefingFor(turn);
    const reading = await model.ask({
      name: 'chat',
      instructions: CHAT_INSTRUCTIONS,
      data: briefing.data,
      schema: chatAnswerSchema,
      accept: (answer) => toReading(answer, briefing, builtIn),
    });
    // A referral is owed even when the model fails.
    return reading ?? (builtIn.concern ? builtIn : null);
  };
}
