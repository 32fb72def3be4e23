import { looseNameKey, withoutAccents } from '@tracker/core/text/names';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/hooks/use-locale';

import { Button } from './button';
import { Copy } from './copy';
import { TextField } from './text-field';

// Drawn a page at a time, so that a thousand rows cost no more than twenty.
const PAGE_SIZE = 20;
const FILTER_FROM = 9;

function fold(text: string): string {
  return withoutAccents(text.normalize('NFKC').toLowerCase()).trim();
}

interface NamedListProps<Item> {
  items: readonly Item[];
  /** Every name that finds an item. It must keep its identity between renders. */
  namesOf: (item: Item) => string[];
  children: (shown: Item[]) => ReactNode;
}

/** Things in order of name, with a filter once there are more than a screenful. */
export function NamedList<Item extends { name: string }>({
  items,
  namesOf,
  children,
}: NamedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const [filter, setFilter] = useState('');
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const sorted = useMemo(() => {
    const { compare } = new Intl.Collator(locale);
    return [...items]
      .sort((a, b) => compare(a.name, b.name))
      .map((item) => ({ item, names: fold(namesOf(item).join('\n')) }));
  }, [items, namesOf, locale]);
  // The key of "eggs" finds "egg".
  const wanted = [fold(filter), looseNameKey(filter) || fold(filter)];
  const matches = sorted.filter(({ names }) => wanted.some((text) => names.includes(text)));
  return (
    <>
      {(items.length >= FILTER_FROM || filter !== '') && (
        <TextField
          label={t('lists.filter')}
          value={filter}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          onChangeText={(typed) => {
            setFilter(typed);
            setShownCount(PAGE_SIZE);
          }}
        />
      )}
      {matches.length > 0 ? (
        children(matches.slice(0, shownCount).map(({ item }) => item))
      ) : (
        <Copy kind="note" ink="copyQuiet" align="center">
          {t('lists.noMatch')}
        </Copy>
      )}
      {matches.length > shownCount && (
        <Button
          small
          look="tinted"
          label={t('lists.more')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
