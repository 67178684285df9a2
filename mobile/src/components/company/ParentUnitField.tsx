import type { OrgUnit } from '@parvis/core/api/company';
import Network from 'lucide-react-native/icons/network';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FieldProps } from '../../lib/forms';
import { useUnitSearch } from '../../services/company';
import { space } from '../../theme';
import { Button } from '../Button';
import { PickerBox } from '../fields/PickerBox';
import { IconRow } from '../IconRow';
import { SearchDialog } from '../SearchDialog';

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
    <SearchDialog
      title={label}
      search={search}
      onSearchChange={setSearch}
      query={query}
      items={query.data?.filter(({ id, parentId }) => id !== excludedId && parentId !== excludedId)}
      renderItem={({ id, name, parentName }) => (
        <View style={styles.row}>
          <IconRow
            icon={Network}
            color="violet"
            title={name}
            caption={parentName ?? undefined}
            onPress={() => handlePick({ id, name })}
          />
        </View>
      )}
      footer={<Button label={t('Top level')} variant="secondary" onPress={() => handlePick(null)} />}
      onClose={onClose}
    />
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
  row: { paddingBottom: space.sm },
});
