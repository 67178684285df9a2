import type { Person } from '@parvis/core/api/people';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyleHook } from '../context/PreferencesContext';
import { radius } from '../theme';
import { ApiImage } from './ApiImage';
import { Text } from './Text';

function getInitials(name: string): string {
  const initials = name.split(/\s+/).map((word) => [...word][0] ?? '');
  return [initials.shift(), initials.pop()].join('').toUpperCase();
}

type Props = { person: Pick<Person, 'name' | 'photoUrl'>; size?: number };

export function Avatar({ person, size = 36 }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        variant="title"
        color="primaryText"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size }}
      >
        {getInitials(person.name)}
      </Text>
      {person.photoUrl !== null && (
        <ApiImage url={person.photoUrl} label="" size="thumbnail" offline style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    avatar: {
      alignItems: 'center',
      overflow: 'hidden',
      borderRadius: radius.full,
      backgroundColor: colors.primaryFill,
    },
  }),
);
