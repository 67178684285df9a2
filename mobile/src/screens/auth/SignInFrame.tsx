import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Column, Row } from '../../components/Flex';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { createStyleHook } from '../../context/PreferencesContext';
import { PreferenceToggles } from '../../layout/PreferenceToggles';
import { radius, space } from '../../theme';

type Props = { title: string; subtitle: string; children?: ReactNode };

export function SignInFrame({ title, subtitle, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView role="main" style={styles.screen}>
        <Row justify="flex-end" style={styles.toggles}>
          <PreferenceToggles />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.outerDisc}>
            <View style={styles.innerDisc}>
              <Logo size={52} />
            </View>
          </View>
          <Column gap="xs">
            <Text role="heading" aria-level={1} variant="heading" centered>
              {title}
            </Text>
            <Text color="mutedText" centered>
              {subtitle}
            </Text>
          </Column>
          {children}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    toggles: { padding: space.sm },
    content: {
      flexGrow: 1,
      alignSelf: 'center',
      justifyContent: 'center',
      gap: space.md,
      width: '100%',
      maxWidth: 420,
      padding: space.xl,
      paddingBottom: 80,
    },
    outerDisc: {
      alignSelf: 'center',
      padding: 12,
      borderRadius: radius.full,
      backgroundColor: colors.primaryFill,
    },
    innerDisc: { padding: 6, borderRadius: radius.full, backgroundColor: colors.surface },
  }),
);
