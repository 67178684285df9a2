import { type Period, shiftMonth } from '@parvis/core/rules/insights';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Flex';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useInsightFormatters } from './labels';

type Props = { period: Period; currentMonth: string; onChange: (period: Period) => void };

export function PeriodPicker({ period, currentMonth, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPeriod } = useInsightFormatters();

  function shiftPeriod(direction: 1 | -1): void {
    const lastMonth = shiftMonth(period.lastMonth, direction * period.monthCount);
    onChange({ ...period, lastMonth: lastMonth < currentMonth ? lastMonth : currentMonth });
  }

  return (
    <Row wrap>
      <View style={styles.control}>
        <SegmentedControl
          options={[
            { value: '1', label: t('Month') },
            { value: '3', label: t('{{count}} months', { count: 3 }) },
            { value: '6', label: t('{{count}} months', { count: 6 }) },
            { value: '12', label: t('Year') },
          ]}
          value={String(period.monthCount)}
          onChange={(value) => onChange({ ...period, monthCount: Number(value) })}
        />
      </View>
      <Row style={styles.control}>
        <IconButton icon={ChevronLeft} label={t('Previous period')} onPress={() => shiftPeriod(-1)} />
        <Text variant="title" aria-live="polite" centered grow>
          {formatPeriod(period)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('Next period')}
          disabled={period.lastMonth >= currentMonth}
          onPress={() => shiftPeriod(1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  control: { flexBasis: 320, flexGrow: 1, flexShrink: 1 },
});
