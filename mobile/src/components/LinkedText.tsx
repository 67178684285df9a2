import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Text } from './Text';
import type { ColorName } from '../theme';

// The capturing group makes `split` return each address at an odd index.
const webAddressPattern = /(https?:\/\/\S*[^\s.,;:!?)»”'"])/;

type Props = { text: string; color?: ColorName; selectable?: boolean };

/** A paragraph whose web addresses can be opened. */
export function LinkedText({ text, color, selectable }: Props): ReactNode {
  return (
    <Text variant="paragraph" color={color} selectable={selectable} style={styles.body}>
      {text.split(webAddressPattern).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text
            key={index}
            role="link"
            variant="paragraph"
            color={color}
            style={styles.link}
            onPress={() => void Linking.openURL(part)}
          >
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  body: { maxWidth: '100%' },
  link: { textDecorationLine: 'underline' },
});
