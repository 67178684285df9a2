import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import type { ColorName } from '../theme';
import { Column, Row } from './Flex';
import { Icon, type IconType, IconWell } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  icon: IconType;
  color?: ColorName;
  title: string;
  caption?: string;
  trailing?: ReactNode;
  onPress?: () => void;
};

export function IconRow({ icon, color, title, caption, trailing, onPress }: Props): ReactNode {
  const content = (
    <Row gap="md">
      <IconWell icon={icon} color={color} />
      <Column gap="none" grow>
        <Text variant="strong">{title}</Text>
        {caption !== undefined && (
          <Text variant="caption" color="mutedText">
            {caption}
          </Text>
        )}
      </Column>
      {trailing}
      {onPress && <Icon icon={ChevronRight} color="mutedText" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
