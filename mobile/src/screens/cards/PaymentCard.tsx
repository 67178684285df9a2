import type { Card } from '@parvis/core/api/cards';
import Nfc from 'lucide-react-native/icons/nfc';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Column, Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatCardNumber } from '../../config/cards';
import { useColors } from '../../context/PreferencesContext';
import { useProfile } from '../../context/ProfileContext';
import { radius, space } from '../../theme';

const discRadii = [230, 170, 110];

function CardChip({ lineColor }: { lineColor: string }): ReactNode {
  const colors = useColors();
  return (
    <Svg width={42} height={32} viewBox="0 0 42 32">
      <Rect width={42} height={32} rx={radius.sm} fill={colors.onPrimary} fillOpacity={0.88} />
      <Path d="M0 11h14M0 21h14M28 11h14M28 21h14M21 0v7M21 25v7" stroke={lineColor} strokeOpacity={0.5} />
      <Rect
        x={14}
        y={7}
        width={14}
        height={18}
        rx={radius.xs}
        fill="none"
        stroke={lineColor}
        strokeOpacity={0.5}
      />
    </Svg>
  );
}

export function PaymentCard({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { company } = useProfile();
  const isFrozen = card.status === 'frozen';
  return (
    <View
      accessible
      role="img"
      aria-label={t('Card ending in {{last4}}', { last4: card.last4 })}
      style={[styles.card, { backgroundColor: colors.primary }]}
    >
      <View style={[StyleSheet.absoluteFill, isFrozen && { backgroundColor: colors.scrim }]}>
        <Svg width="100%" height="100%" viewBox="0 0 340 208" preserveAspectRatio="xMaxYMax slice">
          {discRadii.map((discRadius) => (
            <Circle
              key={discRadius}
              cx={340}
              cy={220}
              r={discRadius}
              fill={colors.black}
              fillOpacity={0.09}
            />
          ))}
        </Svg>
      </View>
      <Row>
        <Text variant="title" color="onPrimary" numberOfLines={1} grow>
          {company.name}
        </Text>
        {isFrozen && (
          <Row gap="xs">
            <Icon icon={Snowflake} color="onPrimary" size={16} />
            <Text variant="strong" color="onPrimary">
              {t('Frozen')}
            </Text>
          </Row>
        )}
      </Row>
      <Row>
        <CardChip lineColor={colors.primary} />
        <Icon icon={Nfc} color="onPrimary" size={22} />
      </Row>
      <Column gap="xs">
        <Text variant="heading" color="onPrimary" style={styles.number}>
          {formatCardNumber(card.last4)}
        </Text>
        <Text variant="label" color="onPrimary" numberOfLines={1}>
          {card.holder.name}
        </Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: 340,
    maxWidth: '100%',
    minHeight: 208,
    justifyContent: 'space-between',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
  number: { letterSpacing: 3 },
});
