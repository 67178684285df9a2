import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Row } from '../../../components/Flex';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useColors } from '../../../context/PreferencesContext';
import type { TranslationKey } from '../../../i18n';
import type { ReadingState } from './prefill';

// Each fits on one line, so the fields below do not move while the user types.
const messageByState: Record<Exclude<ReadingState, 'none'>, TranslationKey> = {
  offline: 'Reading needs a connection.',
  reading: 'Reading… You can type meanwhile.',
  read: 'Receipt read. Check the details.',
  unreadable: 'Nothing was read. Enter the details.',
};

export function ReadingStatus({ state }: { state: ReadingState }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  if (state === 'none') return null;
  const color = state === 'read' ? 'primaryText' : 'secondaryText';
  return (
    <Row>
      {state === 'reading' ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon icon={ScanText} color={color} />
      )}
      <Text aria-live="polite" variant="label" color={color} grow>
        {t(messageByState[state])}
      </Text>
    </Row>
  );
}
