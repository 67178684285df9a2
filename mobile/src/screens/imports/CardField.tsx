import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerBox } from '../../components/fields/PickerBox';
import { PersonRow } from '../../components/PersonRow';
import { useCardSearch } from '../../services/cards';
import { SearchDialog } from '../../components/SearchDialog';
import { formatCardNumber } from '../../config/cards';

type DialogProps = { onPick: (cardId: string, cardName: string) => void; onClose: () => void };

function CardDialog({ onPick, onClose }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useCardSearch(search);
  return (
    <SearchDialog
      title={t('Card')}
      search={search}
      onSearchChange={setSearch}
      query={query}
      items={query.data}
      emptyMessage={t('No card found. Add it under Cards first.')}
      renderItem={({ id, holder, last4 }) => (
        <PersonRow
          person={holder}
          caption={formatCardNumber(last4)}
          onPress={() => onPick(id, `${holder.name} · ${last4}`)}
        />
      )}
      onClose={onClose}
    />
  );
}

type Props = { label: string; onChange: (cardId: string) => void };

export function CardField({ label, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState<string>();

  function handlePick(cardId: string, cardName: string): void {
    setText(cardName);
    setIsOpen(false);
    onChange(cardId);
  }

  return (
    <>
      <PickerBox label={label} text={text} onPress={() => setIsOpen(true)} />
      {isOpen && <CardDialog onPick={handlePick} onClose={() => setIsOpen(false)} />}
    </>
  );
}
