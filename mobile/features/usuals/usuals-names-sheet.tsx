import { MAX_ALIASES } from '@tracker/core/records/limits';
import type { UsualMeal } from '@tracker/core/records/rows';
import { renameUsual } from '@tracker/core/usuals/rename-usual';
import { FieldArray, useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/button';
import { FormField, NameField } from '@/components/form-field';
import { FormSheet } from '@/components/form-sheet';
import { Row, Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { useFieldRules } from '@/hooks/use-field-rules';
import { useFormat } from '@/hooks/use-format';
import { saveWithUndo, useRows } from '@/stores/records';

// Level with the input, below its label.
const BESIDE_INPUT = { marginTop: 24 };

function AliasFields({ aliases }: { aliases: string[] }): ReactNode {
  const { t } = useTranslation();
  const { nameError } = useFieldRules();
  return (
    <FieldArray name="aliases">
      {({ push, remove }) => (
        <Stack>
          {aliases.map((_, index) => (
            <Row key={index} $gap={4} $top>
              <Stack $grow>
                <FormField
                  name={`aliases.${index}`}
                  label={t('usuals.alias', { position: index + 1 })}
                  autoCapitalize="none"
                  validate={(typed) => (typed?.trim() ? nameError(typed) : undefined)}
                />
              </Stack>
              <IconButton
                look="quiet"
                icon="close-circle-outline"
                label={t('usuals.removeAlias', { position: index + 1 })}
                style={BESIDE_INPUT}
                onPress={() => remove(index)}
              />
            </Row>
          ))}
          {aliases.length < MAX_ALIASES && (
            <Button small look="tinted" icon="add" label={t('usuals.addAlias')} onPress={() => push('')} />
          )}
        </Stack>
      )}
    </FieldArray>
  );
}

export function UsualsNamesSheet({ usual, onClose }: { usual: UsualMeal; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const usuals = useRows('usualMeal');
  const form = useFormik({
    initialValues: { name: usual.name, aliases: usual.aliases },
    onSubmit: ({ name, aliases }) => {
      onClose();
      saveWithUndo(
        renameUsual(usual, name, aliases, usuals).changes,
        t('lists.saved', { name: name.trim() }),
      );
    },
  });
  const { replaced, trimmed } = renameUsual(usual, form.values.name, form.values.aliases, usuals);
  return (
    <FormSheet
      title={t('foods.rename')}
      form={form}
      submitLabel={replaced.length > 0 ? t('entry.replaceUsual') : undefined}
      onClose={onClose}
    >
      <NameField name="name" label={t('entry.name')} selectTextOnFocus />
      <AliasFields aliases={form.values.aliases} />
      {replaced.map(({ id, name, kcal }) => (
        <Notice key={id} mood="caution" text={t('entry.usualClash', { name, kcal: format.kcal(kcal) })} />
      ))}
      {trimmed.map(({ id, name }) => (
        <Notice key={id} mood="caution" text={t('usuals.aliasTaken', { name })} />
      ))}
    </FormSheet>
  );
}
