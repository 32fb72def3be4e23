import type { z } from 'zod';

/** One structured question to the model. */
export interface ModelTask<Answer, Result> {
  /** Names the schema in the request, and the task in the log. */
  name: string;
  /** Written by us. Nothing that a user wrote goes here. */
  instructions: string;
  /** Sent as JSON in a message of its own, so that a user's words stay data. */
  data: object;
  /** Base64. */
  jpeg?: string;
  /** An object whose fields are all required (nullable, not optional), as strict endpoints demand. */
  schema: z.ZodType<Answer>;
  /** Turns a well-formed answer into the result, or throws `InvalidAnswer`. */
  accept: (answer: Answer) => Result;
}

/** Its message is shown to the model, which gets one more try. */
export class InvalidAnswer extends Error {}

export interface Model {
  /** Null after a deadline, a refusal, an error or a second invalid answer. The log says which. */
  ask: <Answer, Result>(task: ModelTask<Answer, Result>) => Promise<Result | null>;
}
