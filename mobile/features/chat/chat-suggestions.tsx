import type { Suggestion } from '@tracker/core/records/conversation';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Copy } from '@/components/copy';
import { Panel, Row, Rule, Stack } from '@/components/layout';
import { MacroPills } from '@/components/macro-pills';
import { Pill } from '@/components/pill';
import { useFormat } from '@/hooks/use-format';
import { logNow } from '@/stores/logging';

export function ChatSuggestions({ suggestions }: { suggestions: Suggestion[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Panel>
      {suggestions.map(({ entry, foods, overBudget }, index) => (
        <Fragment key={entry.id}>
          {index > 0 && <Rule />}
          <Stack $gap={4}>
            <Row>
              <Stack $gap={0} $grow>
                <Copy kind="strong">{entry.name}</Copy>
                <Row $gap={8} $wrap>
                  <Copy kind="label" ink="copyQuiet">
                    {format.kcal(entry.kcal)}
                  </Copy>
                  {overBudget && (
                    <Pill
                      icon="warning-outline"
                      text={t('chat.overBudget')}
                      surface="cautionWash"
                      ink="cautionCopy"
                    />
                  )}
                </Row>
              </Stack>
              <Button
                small
                look="tinted"
                icon="add"
                title={t('chat.log')}
                label={t('today.logUsual', { name: entry.name, kcal: format.kcal(entry.kcal) })}
                onPress={() => logNow(entry, foods)}
              />
            </Row>
            <MacroPills nutrition={entry} />
          </Stack>
        </Fragment>
      ))}
    </Panel>
  );
}
