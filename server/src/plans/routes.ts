import { planRequestSchema, type PlanResponse } from '@tracker/core/api/plan';
import { planByRules, weekPlanFor } from '@tracker/core/training/planner';
import { findClashes } from '@tracker/core/training/rules';
import { Hono } from 'hono';

import { perMinute } from '../http/limits';
import { readBody } from '../http/validate';
import type { AppEnv, Services } from '../services';
import { withAccount, writeChanges } from '../sync/records';
import { loadBrief } from './load-brief';
import { faultIn, planByModel } from './model-plan';

// Plans cost the user no allowance, but each one that a model proposes costs the operator.
const MODEL_PLANS_PER_MINUTE = 10;

export function planRoutes({ database, now, model }: Services): Hono<AppEnv> {
  const modelLimit = perMinute(MODEL_PLANS_PER_MINUTE);
  return new Hono<AppEnv>().post('/plan/generate', async (context) => {
    const request = await readBody(context, planRequestSchema);
    const { userId } = context.var;

    const early = model && (await loadBrief(database, userId, request, now()));
    const asksModel = model && early?.mayUseModel && planByRules(early).length > 0;
    if (asksModel) await modelLimit.count(context, userId);
    const proposed = asksModel ? await planByModel(model, early) : null;

    const answer = await withAccount(database, userId, async (transaction): Promise<PlanResponse> => {
      // The account may have changed while the model thought, so its week is checked again.
      const brief = await loadBrief(transaction, userId, request, now());
      const isSound =
        proposed !== null && early?.generation === brief.generation && !faultIn(proposed, brief);
      const sessions = isSound ? proposed : planByRules(brief);
      const plan = weekPlanFor(brief, sessions);
      const remove = brief.replaced.filter(({ id }) => !sessions.some((session) => session.id === id));
      return {
        days: plan.days,
        clashes: findClashes(brief, { ...brief, sessions: [...brief.sessions, ...sessions] }),
        hadNoFreeSlot: plan.hadNoFreeSlot,
        plannedBy: isSound ? 'model' : 'rules',
        rows: await writeChanges(transaction, userId, { put: [plan, ...sessions], remove }, now()),
      };
    });
    return context.json(answer);
  });
}
