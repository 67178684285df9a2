import type { Card } from '@parvis/core/api/cards';
import Phone from 'lucide-react-native/icons/phone';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { SwitchField } from '../../components/fields/SwitchField';
import { Column, Row } from '../../components/Flex';
import { IconRow } from '../../components/IconRow';
import { Notice } from '../../components/Notice';
import { SectionCard } from '../../components/SectionCard';
import { Text } from '../../components/Text';
import { useProfile } from '../../context/ProfileContext';
import { useIsOnline } from '../../lib/connectivity';
import { useFormatters } from '../../lib/formatters';
import { useTaskRunner } from '../../lib/taskRunner';
import { useCardCommands } from '../../services/cards';
import { PaymentCard } from './PaymentCard';

type Props = { card: Card };

function Figure({ label, value, caption }: { label: string; value: string; caption: string }): ReactNode {
  return (
    <Column gap="none">
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      <Text variant="display">{value}</Text>
      <Text variant="caption" color="mutedText">
        {caption}
      </Text>
    </Column>
  );
}

function CardFigure({ card }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPlainDate, formatMonth } = useFormatters();
  const { balanceCents, statementDate, currency } = card;
  const monthSpent = formatMoney(card.monthSpentCents, currency);
  if (balanceCents !== null)
    return (
      <Figure
        label={t('Balance')}
        value={formatMoney(balanceCents, currency)}
        caption={t('{{amount}} spent this month', { amount: monthSpent })}
      />
    );
  if (statementDate === null)
    return <Text color="secondaryText">{t('No statement has been imported for this card yet.')}</Text>;
  const month = formatMonth(statementDate, 'MMMM');
  return (
    <Figure
      label={t('Spent in {{month}}', { month })}
      value={monthSpent}
      caption={t('From statements, as of {{date}}', { date: formatPlainDate(statementDate) })}
    />
  );
}

function FreezeSwitch({ card }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { freezeCard, unfreezeCard } = useCardCommands();
  const { runTask, runningTaskName, error } = useTaskRunner();
  const isAllowed = card.actions.includes('freeze') || card.actions.includes('unfreeze');
  // StatusNotice shows an unconfirmed request for as long as it is true.
  const isErrorShown = error !== null && error.body?.code !== 'card_issuer_unavailable';
  return (
    <>
      <SwitchField
        label={t('Freeze card')}
        hint={
          isOnline
            ? t('Stops new payments until you unfreeze it.')
            : t('Freezing and unfreezing need a connection.')
        }
        value={card.status === 'frozen'}
        disabled={!isAllowed || !isOnline || runningTaskName !== null}
        onChange={(isFrozen) =>
          runTask('changeStatus', () => (isFrozen ? freezeCard(card.id) : unfreezeCard(card.id)))
        }
      />
      {isErrorShown && <Notice tone="danger" message={error.message} />}
    </>
  );
}

function BankContact({ card: { supportPhone } }: Props): ReactNode {
  const { t } = useTranslation();
  const { runTask, error } = useTaskRunner();
  const title = t('Lost or stolen?');
  if (supportPhone === null)
    return <IconRow icon={Phone} title={title} caption={t('Call the bank to block the card.')} />;
  return (
    <>
      <IconRow
        icon={Phone}
        title={title}
        caption={t('Call the bank on {{phone}}', { phone: supportPhone })}
        onPress={() => runTask('call', () => Linking.openURL(`tel:${supportPhone.replace(/[^\d+]/g, '')}`))}
      />
      {error && <Notice tone="danger" message={t('This device cannot make calls.')} />}
    </>
  );
}

function StatusNotice({ card }: Props): ReactNode {
  const { t } = useTranslation();
  if (card.pendingStatus !== null) {
    const message =
      card.pendingStatus === 'frozen'
        ? t('The card may still pay until the freeze is confirmed.')
        : t('Payments may be declined until it confirms.');
    return <Notice tone="warning" title={t('Waiting for the card issuer')} message={message} />;
  }
  if (card.status !== 'frozen') return null;
  const message =
    card.frozenBy === 'hr'
      ? t('Payments are declined. Only HR can unfreeze it.')
      : t('Payments are declined until it is unfrozen.');
  return <Notice icon={Snowflake} title={t('This card is frozen')} message={message} />;
}

export function CardOverview({ card }: Props): ReactNode {
  const isHolder = useProfile().id === card.userId;
  const hasIssuer = card.balanceCents !== null;
  return (
    <>
      <Row gap="md" align="stretch" justify="center" wrap>
        <PaymentCard card={card} />
        <SectionCard style={styles.summary}>
          <CardFigure card={card} />
          {hasIssuer ? isHolder && <FreezeSwitch card={card} /> : <BankContact card={card} />}
        </SectionCard>
      </Row>
      <StatusNotice card={card} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 300, justifyContent: 'space-around' },
});
