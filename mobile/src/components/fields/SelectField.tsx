import { foldText } from '@parvis/core/rules/text';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { FieldProps } from '../../lib/forms';
import { space } from '../../theme';
import { Dialog } from '../Dialog';
import { Icon } from '../Icon';
import type { Option } from '../SegmentedControl';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PickerBox } from './PickerBox';
import { SearchDialog } from '../SearchDialog';

const maxOptionsWithoutSearch = 8;

export type SelectOption<Value> = Option<Value> & { description?: string };
type Props<Value> = FieldProps<Value> & { options: SelectOption<Value>[] };

function OptionDialog<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: Props<Value> & { onClose: () => void }): ReactNode {
  const [search, setSearch] = useState('');

  function renderOption(option: SelectOption<Value>): ReactElement {
    function handlePress(): void {
      onChange(option.value);
      onClose();
    }
    return (
      <Touchable
        key={String(option.value)}
        role="radio"
        aria-checked={option.value === value}
        onPress={handlePress}
        style={styles.option}
      >
        <Text variant="strong">{option.label}</Text>
        <Text color="mutedText" grow numberOfLines={1}>
          {option.description}
        </Text>
        {option.value === value && <Icon icon={Check} color="primaryText" />}
      </Touchable>
    );
  }

  if (options.length <= maxOptionsWithoutSearch) {
    return (
      <Dialog title={label} onClose={onClose}>
        {options.map(renderOption)}
      </Dialog>
    );
  }
  const matches = options.filter((option) =>
    foldText(`${option.label} ${option.description ?? ''}`).includes(foldText(search)),
  );
  return (
    <SearchDialog
      title={label}
      search={search}
      onSearchChange={setSearch}
      items={matches}
      renderItem={renderOption}
      onClose={onClose}
    />
  );
}

export function SelectField<Value>(props: Props<Value>): ReactNode {
  const { label, error, hint, options, value } = props;
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label;
  return (
    <>
      <PickerBox label={label} text={text} error={error} hint={hint} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    outlineOffset: -2,
  },
});
