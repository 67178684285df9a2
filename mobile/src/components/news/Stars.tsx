import { ratings } from '@parvis/core/rules/news';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useColors } from '../../context/PreferencesContext';
import { useFormatters } from '../../lib/formatters';
import type { FieldProps } from '../../lib/forms';
import { FieldFrame } from '../fields/FieldFrame';
import { Row } from '../Flex';
import { Touchable } from '../Touchable';

function StarIcon({ isFilled, size }: { isFilled: boolean; size: number }): ReactNode {
  const { warning, mutedText } = useColors();
  return <Star size={size} color={isFilled ? warning : mutedText} fill={isFilled ? warning : 'none'} />;
}

export function Stars({ rating }: { rating: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Row
      gap="none"
      accessible
      role="img"
      aria-label={t('{{rating}} out of 5', { rating: formatNumber(rating) })}
    >
      {ratings.map((step) => (
        <StarIcon key={step} isFilled={step <= Math.round(rating)} size={18} />
      ))}
    </Row>
  );
}

export function RatingField({ label, value, onChange, error }: FieldProps<number>): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldFrame label={label} error={error}>
      <Row gap="xs" role="radiogroup" aria-label={label}>
        {ratings.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={t('{{count}} stars', { count: rating })}
            aria-checked={rating === value}
            onPress={() => onChange(rating)}
            style={styles.star}
          >
            <StarIcon isFilled={rating <= value} size={32} />
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  star: { alignItems: 'center', justifyContent: 'center' },
});
