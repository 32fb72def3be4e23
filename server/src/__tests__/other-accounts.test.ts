import { expect, test } from 'vitest';

import { createApp } from '../app';
import { entry, message, standInWithClock } from './support';

const { signIn, visitor, services } = await standInWithClock();

const owner = await signIn();
const sent = message('430 kcal private panini');
await owner.push([
  entry('shared id', { name: 'private meal' }),
  { table: 'commitment', id: 'c', weekday: 4, name: 'private game', intensity: 'hard', isGame: true },
]);
await owner.post('/chat', sent);
const ownersState = async () => [await owner.pullAll(), (await owner.get('/allowance')).body];

const OPEN_ROUTES = [
  'GET /health',
  'GET /config',
  'POST /auth/local',
  'POST /auth/refresh',
  'POST /auth/sign-out',
];
const later = { updatedAt: new Date(Date.now() + 60_000), userId: owner.userId };
const SIGNED_IN_ROUTES = {
  'GET /sync': undefined,
  'POST /sync': {
    rows: [
      entry('shared id', { updatedAt: new Date(0) }),
      { table: 'commitment', id: 'c', deleted: true, ...later },
    ],
  },
  'POST /chat': message('a banana', sent.id),
  'POST /plan/generate': { weekStart: '2027-01-04', timeZone: 'UTC' },
  'GET /allowance': undefined,
  'POST /billing/local': { action: 'trial' },
  'GET /account/export': undefined,
  'DELETE /account': undefined,
};

test('this file knows every route', async () => {
  const { routes } = await createApp(services);
  const named = routes
    .filter(({ path }) => !path.endsWith('*'))
    .map(({ method, path }) => `${method} ${path}`);
  expect(new Set(named)).toEqual(new Set([...OPEN_ROUTES, ...Object.keys(SIGNED_IN_ROUTES)]));
});

test.each(Object.entries(SIGNED_IN_ROUTES))(
  '%s needs a sign-in and reaches only that account',
  async (route, body) => {
    const [method, path] = route.split(' ');
    const call = (caller) =>
      caller.call(method, `${path}?userId=${owner.userId}`, body && { ...body, userId: owner.userId });
    const before = await ownersState();

    expect((await call(visitor)).status).toBe(401);
    const answer = await call(await signIn());
    expect(answer.status).toBe(200);
    expect(JSON.stringify(answer.body)).not.toMatch(new RegExp(`private|${owner.userId}`, 'i'));
    expect(await ownersState()).toEqual(before);
  },
);
