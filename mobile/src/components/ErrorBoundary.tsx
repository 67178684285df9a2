import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColors } from '../context/PreferencesContext';
import { EmptyState } from './EmptyState';
import { Column } from './Flex';

function CrashState(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column grow justify="center" style={{ backgroundColor: useColors().background }}>
      <EmptyState
        icon={CircleAlert}
        title={t('This screen could not be shown')}
        message={t('What you saved is safe.')}
        action={{ label: t('Reload'), onPress: () => void reloadAppAsync() }}
      />
    </Column>
  );
}

type Props = { children: ReactNode };
type State = { hasError: boolean };

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? <CrashState /> : this.props.children;
  }
}
