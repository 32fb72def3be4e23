import { NEVER_USED, usesByUsual } from '@tracker/core/usuals/use-count';
import { namesOf } from '@tracker/core/usuals/usual-names';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountedHeading } from '@/components/counted-heading';
import { EmptyState } from '@/components/empty-state';
import { Stack } from '@/components/layout';
import { NamedList } from '@/components/named-list';
import { Screen } from '@/components/screen';
import { useRow, useRows } from '@/stores/records';

import { UsualsActionSheet } from './usuals-action-sheet';
import { UsualsCard } from './usuals-card';

export function UsualsScreen(): ReactNode {
  const { t } = useTranslation();
  const usuals = useRows('usualMeal');
  const uses = usesByUsual(useRows('mealEntry'));
  const [openId, setOpenId] = useState<string | null>(null);
  const open = useRow('usualMeal', openId);
  return (
    <Screen title={t('usuals.title')}>
      {usuals.length === 0 ? (
        <EmptyState icon="bookmark-outline" title={t('usuals.emptyTitle')} text={t('usuals.emptyText')} />
      ) : (
        <>
          <CountedHeading title={t('usuals.saved')} count={usuals.length} />
          <NamedList items={usuals} namesOf={namesOf}>
            {(shown) => (
              <Stack testID="usuals">
                {shown.map((usual) => (
                  <UsualsCard
                    key={usual.id}
                    usual={usual}
                    use={uses.get(usual.id) ?? NEVER_USED}
                    onOpen={() => setOpenId(usual.id)}
                  />
                ))}
              </Stack>
            )}
          </NamedList>
        </>
      )}
      {open && (
        <UsualsActionSheet
          usual={open}
          use={uses.get(open.id) ?? NEVER_USED}
          onClose={() => setOpenId(null)}
        />
      )}
    </Screen>
  );
}
