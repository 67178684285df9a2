import type { BenefitKind } from '@parvis/core/rules/benefits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { appearanceByBenefitKind } from '../../config/benefits';
import { IconRow } from '../IconRow';

type Props = { kind: BenefitKind; title: string };

export function BenefitTitle({ kind, title }: Props): ReactNode {
  const { t } = useTranslation();
  const { label, icon, color } = appearanceByBenefitKind[kind];
  return <IconRow icon={icon} color={color} title={title} caption={t(label)} />;
}
