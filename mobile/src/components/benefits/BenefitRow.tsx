import type { Benefit } from '@parvis/core/api/benefits';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { appearanceByBenefitKind } from '../../config/benefits';
import { useFormatters } from '../../lib/formatters';
import { Column, Row } from '../Flex';
import { Icon, IconWell } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ValidityPill } from './ValidityPill';

type Props = { benefit: Benefit; onPress: () => void };

export function BenefitRow({ benefit, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPlainDate } = useFormatters();
  const { icon, color } = appearanceByBenefitKind[benefit.kind];
  const cents = benefit.balanceCents ?? benefit.valueCents;
  return (
    <Touchable onPress={onPress}>
      <Row gap="md">
        <IconWell icon={icon} color={color} />
        <Column gap="none" grow>
          <Text variant="strong">{benefit.title}</Text>
          {cents !== null && (
            <Row gap="xs" align="baseline" wrap>
              <Text variant="amount">{formatMoney(cents, benefit.currency)}</Text>
              {benefit.balanceCents !== null && (
                <Text variant="caption" color="mutedText">
                  {t('remaining')}
                </Text>
              )}
            </Row>
          )}
          {benefit.validUntil !== null && (
            <Row gap="xs" justify="space-between" wrap>
              <Text variant="caption" color="mutedText">
                {t('Until {{date}}', { date: formatPlainDate(benefit.validUntil) })}
              </Text>
              <ValidityPill validUntil={benefit.validUntil} />
            </Row>
          )}
        </Column>
        <Icon icon={ChevronRight} color="mutedText" />
      </Row>
    </Touchable>
  );
}
