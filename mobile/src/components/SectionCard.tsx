import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { createStyleHook } from '../context/PreferencesContext';
import { radius, space } from '../theme';
import { Button } from './Button';
import { Column, Row } from './Flex';
import { Text } from './Text';

type TitleProps = { title: string; link?: { label: string; onPress: () => void } };

export function SectionTitle({ title, link }: TitleProps): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap>
      <Text role="heading" aria-level={2} variant="section" reflow>
        {title}
      </Text>
      {link && <Button variant="link" style={styles.link} {...link} />}
    </Row>
  );
}

type Props = Partial<TitleProps> & { children: ReactNode; style?: StyleProp<ViewStyle> };

export function SectionCard({ title, link, children, style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Column style={[styles.card, style]}>
      {title !== undefined && <SectionTitle title={title} link={link} />}
      {children}
    </Column>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    card: {
      padding: space.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.xl,
      backgroundColor: colors.surface,
      boxShadow: `0 1px 3px ${colors.shadow}`,
    },
    // Keeps the 44 point target without making the title row taller.
    link: { marginVertical: -10 },
  }),
);
