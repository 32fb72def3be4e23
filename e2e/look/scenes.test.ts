import { describe, expect, it } from 'vitest';

import { setUpApp } from '../support/app';
import { PHONE, TABLET } from '../support/browser';
import { lookFaults } from '../tour/faults';
import { SCENES } from '../tour/scenes';
import { visit } from '../tour/tour';

const app = setUpApp();

describe.each(Object.entries({ phone: PHONE, tablet: TABLET }))(
  'on a %s, in both themes',
  (_size, viewport) => {
    it.each(SCENES)('$name is labelled, readable and never light in dark', async (scene) => {
      expect(
        await visit(
          scene,
          { server: app.server(), browser: app.browser(), viewport, locale: 'en' },
          lookFaults,
        ),
      ).toEqual([]);
    });
  },
);
