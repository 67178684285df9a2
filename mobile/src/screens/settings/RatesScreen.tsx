import type { Rate } from '@parvis/core/api/rates';
import { addDays } from '@parvis/core/rules/dates';
import { maxRateAgeDays } from '@parvis/core/rules/settings';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/fields/SelectField';
import { Row } from '../../components/Flex';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useCompanyToday } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { formatRate, useRateCurrencyOptions } from '../../modals/settings/rateInput';
import { RateModal } from '../../modals/settings/RateModal';
import { useRateCommands, useRates } from '../../services/rates';
import { TablePage } from '../../templates/TablePage';

export function RatesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language, formatPlainDate } = useFormatters();
  const { deleteRate } = useRateCommands();
  const [currency, setCurrency] = useState<string>();
  const [editedRate, setEditedRate] = useState<Partial<Rate> | null>(null);
  const rateCurrencyOptions = useRateCurrencyOptions();
  const query = useRates(currency);
  const oldestUsableDate = addDays(useCompanyToday(), -maxRateAgeDays);

  function renderCurrency(rate: Rate): ReactNode {
    return (
      <Row>
        <Text variant="strong">{rate.currency}</Text>
        {!currency && rate.date < oldestUsableDate && <Pill label={t('Out of date')} tone="warning" />}
      </Row>
    );
  }

  return (
    <>
      <TablePage
        query={query}
        items={query.data?.map((rate) => ({ ...rate, id: rate.currency + rate.date }))}
        columns={[
          { title: t('Currency'), renderCell: renderCurrency },
          {
            title: t('Value of 1 euro'),
            renderCell: (rate) => `${formatRate(rate.rate, language)} ${rate.currency}`,
          },
          { title: t('Date'), renderCell: ({ date }) => formatPlainDate(date) },
        ]}
        onOpenItem={(rate) => setEditedRate(rate)}
        getRowMenu={(rate) => ({
          title: `${rate.currency}, ${formatPlainDate(rate.date)}`,
          actions: [
            { label: t('Edit'), run: () => setEditedRate(rate) },
            !currency && { label: t('Show earlier rates'), run: () => setCurrency(rate.currency) },
            {
              label: t('Delete'),
              variant: 'danger',
              confirmation: {
                title: t('Delete this rate?'),
                message: t('Expenses that are already converted keep their amount.'),
              },
              run: () => deleteRate(rate),
            },
          ],
        })}
        header={
          <SelectField<string | undefined>
            label={t('Rates to show')}
            hint={t('A foreign expense uses the latest rate of the {{dayCount}} days up to its date.', {
              dayCount: maxRateAgeDays,
            })}
            value={currency}
            onChange={setCurrency}
            options={[{ value: undefined, label: t('The latest of each currency') }, ...rateCurrencyOptions]}
          />
        }
        empty={{
          icon: ArrowLeftRight,
          title: t('No rates yet'),
          message: t('Add a rate, or import the European Central Bank’s file.'),
        }}
        actions={[
          {
            label: t('Import'),
            icon: FileUp,
            variant: 'secondary',
            run: () => navigation.navigate('Import', { kind: 'rates' }),
          },
          { label: t('Add a rate'), icon: Plus, run: () => setEditedRate({ currency }) },
        ]}
      />
      {editedRate && <RateModal initialRate={editedRate} onClose={() => setEditedRate(null)} />}
    </>
  );
}
