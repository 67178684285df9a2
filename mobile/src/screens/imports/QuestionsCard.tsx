import { defaultTitleByBenefitKind } from '@parvis/core/messages/benefits';
import { benefitKinds } from '@parvis/core/rules/benefits';
import { type ImportQuestion, importQuestions } from '@parvis/core/rules/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { SectionCard } from '../../components/SectionCard';
import type { Option } from '../../components/SegmentedControl';
import type { TranslationKey } from '../../i18n';
import { useFormatters } from '../../lib/formatters';
import { CardField } from './CardField';
import type { PreviewProps } from './previewProps';

/** Replaces the server's question once it is answered. */
const labelByQuestion: Record<ImportQuestion, TranslationKey> = {
  sheet: 'Sheet',
  dateOrder: 'Order of dates',
  decimalSeparator: 'Decimal separator',
  spendingSign: 'Sign of spending in the file',
  cardId: 'Card',
  benefitKind: 'Kind of benefit',
};

export function QuestionsCard({ preview, choices, onChange }: PreviewProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const messageByQuestion = new Map(preview.questions.map(({ option, message }) => [option, message]));

  const optionsByQuestion: Record<Exclude<ImportQuestion, 'cardId'>, Option<string>[]> = {
    sheet: preview.sheets.map((name) => ({ value: name, label: name })),
    dateOrder: [
      { value: 'day_first', label: t('Day first (31/12)') },
      { value: 'month_first', label: t('Month first (12/31)') },
    ],
    decimalSeparator: [
      { value: 'point', label: t('Point (1,234.50)') },
      { value: 'comma', label: t('Comma (1.234,50)') },
    ],
    spendingSign: [
      { value: 'negative', label: t('Spending is negative') },
      { value: 'positive', label: t('Spending is positive') },
    ],
    benefitKind: benefitKinds.map((kind) => ({
      value: kind,
      label: defaultTitleByBenefitKind[kind][language],
    })),
  };

  function isRelevant(question: ImportQuestion): boolean {
    if (messageByQuestion.has(question) || choices[question]) return true;
    if (question === 'sheet') return preview.sheets.length > 1;
    return (
      question === 'cardId' &&
      preview.errors.some(({ code }) => code === 'import_card_unknown' || code === 'import_card_ambiguous')
    );
  }

  function handleAnswer(question: ImportQuestion, value: string | undefined): void {
    // Column indexes and row numbers belong to one sheet.
    onChange(question === 'sheet' ? { sheet: value, mapping: {}, excludedRows: [] } : { [question]: value });
  }

  function renderQuestion(question: ImportQuestion): ReactNode {
    const label = messageByQuestion.get(question) ?? t(labelByQuestion[question]);
    if (question === 'cardId')
      return <CardField key={question} label={label} onChange={(cardId) => onChange({ cardId })} />;
    return (
      <ChoiceField<string | undefined>
        key={question}
        label={label}
        options={optionsByQuestion[question]}
        value={choices[question]}
        onChange={(value) => handleAnswer(question, value)}
      />
    );
  }

  const questions = importQuestions.filter(isRelevant);
  return (
    questions.length > 0 && (
      <SectionCard title={t('How to read this file')}>{questions.map(renderQuestion)}</SectionCard>
    )
  );
}
