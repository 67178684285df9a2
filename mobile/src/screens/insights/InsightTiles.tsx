import type { Insights } from '@parvis/core/api/insights';
import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../components/Flex';
import { Tile } from '../../components/Tile';
import { useFormatters } from '../../lib/formatters';
import { useIsWide } from '../../lib/layout';
import { useInsightFormatters } from './labels';
import { toPeriodParams } from './period';

export function InsightTiles({ insights }: { insights: Insights }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { formatMoney, formatNumber } = useFormatters();
  const { formatDuration } = useInsightFormatters();
  const { spending, approvalTime, unlinkedCharges, currency } = insights;
  const params = toPeriodParams(insights);

  const spendingTile = (
    <Tile
      icon={ReceiptText}
      color="primaryText"
      label={t('Spending')}
      value={formatMoney(spending.totalCents, currency)}
      onPress={() => navigation.navigate('SpendingLines', params)}
    />
  );
  const approvalTiles = (
    <>
      <Tile
        icon={ClipboardCheck}
        color="success"
        label={t('Approved reports')}
        value={formatNumber(approvalTime.reportCount)}
        onPress={() => navigation.navigate('ApprovedReports', params)}
      />
      <Tile
        icon={Timer}
        color="violet"
        label={t('Average time to approval')}
        value={approvalTime.averageSeconds === null ? '–' : formatDuration(approvalTime.averageSeconds)}
        onPress={() => navigation.navigate('ApprovedReports', params)}
      />
    </>
  );
  const chargeTile = unlinkedCharges && (
    <Tile
      icon={CreditCard}
      color="warning"
      label={t('Card charges with no expense')}
      value={formatMoney(unlinkedCharges.totalCents, currency)}
      onPress={() => navigation.navigate('UnlinkedCharges', params)}
    />
  );

  if (isWide)
    return (
      <Row gap="md" align="stretch" wrap>
        {spendingTile}
        {approvalTiles}
        {chargeTile}
      </Row>
    );
  // On a phone an amount needs a row of its own.
  return (
    <Column gap="sm">
      <Row>{spendingTile}</Row>
      <Row align="stretch" wrap>
        {approvalTiles}
      </Row>
      {chargeTile && <Row>{chargeTile}</Row>}
    </Column>
  );
}
