import type { OrgUnit } from '@parvis/core/api/company';
import type { Person } from '@parvis/core/api/people';
import { limits } from '@parvis/core/rules/limits';
import { validateRequiredText } from '@parvis/core/rules/text';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ParentUnitField, type UnitReference } from '../../components/company/ParentUnitField';
import { PersonField } from '../../components/fields/PersonField';
import { TextField } from '../../components/fields/TextField';
import { useToast } from '../../context/ToastContext';
import { useField } from '../../lib/forms';
import { createId } from '../../lib/ids';
import { useCompanyCommands } from '../../services/company';
import { FormModal } from '../../templates/FormModal';

/** The unit to edit, or else the initial parent of a new one. */
export type UnitModalTarget = { unit?: OrgUnit; parent?: UnitReference };

type UnitValues = { name: string; parent: UnitReference | null; headUser: Person | null };

function toUnitValues({ name, parentId, parentName, head }: OrgUnit): UnitValues {
  return { name, parent: parentId && parentName ? { id: parentId, name: parentName } : null, headUser: head };
}

type Props = UnitModalTarget & { onClose: () => void };

export function UnitModal({ unit, parent, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { createUnit, updateUnit } = useCompanyCommands();
  const [id] = useState(() => unit?.id ?? createId());
  const form = useForm<UnitValues>({
    defaultValues: unit ? toUnitValues(unit) : { name: '', parent: parent ?? null, headUser: null },
  });
  const nameField = useField(form, 'name', (text) => validateRequiredText(text, limits.nameLength));
  const parentField = useField(form, 'parent');
  const headField = useField(form, 'headUser');

  async function handleSubmit(values: UnitValues): Promise<void> {
    const fields = {
      name: values.name,
      parentId: values.parent?.id ?? null,
      headUserId: values.headUser?.id ?? null,
    };
    if (unit) await updateUnit(id, fields);
    else await createUnit({ ...fields, id });
    showToast(t('Unit saved'));
  }

  return (
    <FormModal
      title={unit ? t('Edit unit') : t('New unit')}
      form={form}
      submitLabel={t('Save')}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <TextField
        {...nameField}
        label={t('Name')}
        hint={
          unit
            ? t('A renamed unit keeps its people.')
            : t('People whose department has exactly this name belong to it.')
        }
      />
      <ParentUnitField {...parentField} label={t('Part of')} excludedId={id} />
      <PersonField {...headField} label={t('Head of unit (optional)')} clearable />
    </FormModal>
  );
}
