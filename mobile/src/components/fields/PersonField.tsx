import type { Person } from '@parvis/core/api/people';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { FieldProps } from '../../lib/forms';
import { useDirectorySearch } from '../../services/directory';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { IconButton } from '../IconButton';
import { loadNextPage } from '../NextPageState';
import { PersonRow } from '../PersonRow';
import { QueryState } from '../QueryState';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { SearchBox } from './SearchBox';

type Exclusions = { excludedIds?: string[] };
type DialogProps = Exclusions & {
  title: string;
  footer?: ReactNode;
  onPick: (person: Person) => void;
  onClose: () => void;
};

export function PersonDialog({ title, excludedIds = [], footer, onPick, onClose }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useDirectorySearch(search);

  function handlePick(person: Person): void {
    onPick(person);
    onClose();
  }

  return (
    <Dialog title={title} footer={footer} onClose={onClose} hasList>
      <SearchBox label={t('Search')} value={search} onChange={setSearch} />
      <FlatList
        data={query.data?.filter(({ id }) => !excludedIds.includes(id))}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <PersonRow person={item} caption={item.department || item.email} onPress={() => handlePick(item)} />
        )}
        onEndReached={() => loadNextPage(query)}
        ListEmptyComponent={
          <QueryState query={query}>
            {() => (
              <Text color="mutedText" centered>
                {t('Nothing matches your search')}
              </Text>
            )}
          </QueryState>
        }
      />
    </Dialog>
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
