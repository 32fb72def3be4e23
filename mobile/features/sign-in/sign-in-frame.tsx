import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandMark } from '@/components/brand-mark';
import { Copy, Heading } from '@/components/copy';
import { Panel, Stack } from '@/components/layout';
import { ScrollPage } from '@/components/screen';

/** The mark, centred above one card. */
export function SignInFrame({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollPage centred>
      <Stack $centred style={{ paddingBottom: 12 }}>
        <BrandMark size={88} />
        <Heading level={1} align="center">
          {t('common.appName')}
        </Heading>
        <Copy ink="copyQuiet" align="center">
          {t('welcome.promise')}
        </Copy>
      </Stack>
      <Panel $lead $pad={20}>
        {children}
      </Panel>
    </ScrollPage>
  );
}
