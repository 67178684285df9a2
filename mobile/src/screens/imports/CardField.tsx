import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { PickerBox } from '../../components/fields/PickerBox';
import { SearchBox } from '../../components/fields/SearchBox';
import { PersonRow } from '../../components/PersonRow';
import { QueryState } from '../../components/QueryState';
import { Text } from '../../components/Text';
import { useCardSearch } from '../../services/cards';

type DialogProps = { onPick: (cardId: string, cardName: string) => void; onClose: () => void };

function CardDialog({ onPick, onClose }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useCardSearch(search);
  return (
    <Dialog title={t('Card')} onClose={onClose}>
      <SearchBox label={t('Search')} value={search} onChange={setSearch} />
      <QueryState query={query}>
        {(cards) =>
          cards.map(({ id, holder, last4 }) => (
            <PersonRow
              key={id}
              person={holder}
              caption={`•••• ${last4}`}
              onPress={() => onPick(id, `${holder.name} · ${last4}`)}
            />
          ))
        }
      </QueryState>
      {query.data?.length === 0 && (
        <Text color="mutedText" centered>
          {t('No card found. Add it under Cards first.')}
        </Text>
      )}
      {query.hasNextPage && (
        <Text color="mutedText" centered>
          {t('Search to find the other cards.')}
        </Text>
      )}
    </Dialog>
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
