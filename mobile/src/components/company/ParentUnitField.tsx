import type { OrgUnit } from '@parvis/core/api/company';
import Network from 'lucide-react-native/icons/network';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { FieldProps } from '../../lib/forms';
import { useUnitSearch } from '../../services/company';
import { space } from '../../theme';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { EmptyState } from '../EmptyState';
import { PickerBox } from '../fields/PickerBox';
import { SearchBox } from '../fields/SearchBox';
import { IconRow } from '../IconRow';
import { loadNextPage } from '../NextPageState';
import { QueryState } from '../QueryState';

export type UnitReference = Pick<OrgUnit, 'id' | 'name'>;

type Props = FieldProps<UnitReference | null> & { excludedId: string };

function UnitDialog({ label, excludedId, onChange, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useUnitSearch(search);

  function handlePick(unit: UnitReference | null): void {
    onChange(unit);
    onClose();
  }

  return (
    <Dialog
      title={label}
      footer={<Button label={t('Top level')} variant="secondary" onPress={() => handlePick(null)} />}
      onClose={onClose}
      hasList
    >
      <SearchBox label={t('Search')} value={search} onChange={setSearch} />
      <FlatList
        data={query.data?.filter(({ id, parentId }) => id !== excludedId && parentId !== excludedId)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item: { id, name, parentName } }) => (
          <IconRow
            icon={Network}
            color="violet"
            title={name}
            caption={parentName ?? undefined}
            onPress={() => handlePick({ id, name })}
          />
        )}
        onEndReached={() => loadNextPage(query)}
        ListEmptyComponent={
          <QueryState query={query}>
            {() => <EmptyState icon={SearchX} title={t('No unit to choose')} />}
          </QueryState>
        }
      />
    </Dialog>
  );
}

export function ParentUnitField(props: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerBox
        label={props.label}
        text={props.value?.name ?? t('Top level')}
        error={props.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <UnitDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});
