import type { Person } from '@parvis/core/api/people';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../lib/forms';
import { useDirectorySearch } from '../../services/directory';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { PersonRow } from '../PersonRow';
import { FieldFrame } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { SearchDialog } from '../SearchDialog';

type Exclusions = { excludedIds?: string[] };
type DialogProps = Exclusions & {
  title: string;
  footer?: ReactNode;
  onPick: (person: Person) => void;
  onClose: () => void;
};

export function PersonDialog({ title, excludedIds = [], footer, onPick, onClose }: DialogProps): ReactNode {
  const [search, setSearch] = useState('');
  const query = useDirectorySearch(search);

  function handlePick(person: Person): void {
    onPick(person);
    onClose();
  }

  return (
    <SearchDialog
      title={title}
      search={search}
      onSearchChange={setSearch}
      query={query}
      items={query.data?.filter(({ id }) => !excludedIds.includes(id))}
      renderItem={(user) => (
        <PersonRow person={user} caption={user.department || user.email} onPress={() => handlePick(user)} />
      )}
      footer={footer}
      onClose={onClose}
    />
  );
}

type PersonFieldProps = FieldProps<Person | null> & Exclusions & { clearable?: boolean };

export function PersonField({
  label,
  value,
  onChange,
  error,
  hint,
  excludedIds,
  clearable,
}: PersonFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function handleClear(): void {
    onChange(null);
    setIsOpen(false);
  }

  const footer =
    clearable && value ? <Button label={t('Nobody')} variant="secondary" onPress={handleClear} /> : undefined;
  return (
    <>
      <PickerBox label={label} text={value?.name} error={error} hint={hint} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PersonDialog
          title={label}
          excludedIds={excludedIds}
          footer={footer}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function PeopleField({
  label,
  value,
  onChange,
  error,
  hint,
  excludedIds = [],
}: FieldProps<Person[]> & Exclusions): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      {value.map((person) => (
        <PersonRow
          key={person.id}
          person={person}
          trailing={
            <IconButton
              icon={X}
              label={t('Remove {{name}}', { name: person.name })}
              onPress={() => onChange(value.filter(({ id }) => id !== person.id))}
            />
          }
        />
      ))}
      <Button label={t('Add someone')} icon={Plus} variant="secondary" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PersonDialog
          title={label}
          excludedIds={[...excludedIds, ...value.map(({ id }) => id)]}
          onPick={(person) => onChange([...value, person])}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
