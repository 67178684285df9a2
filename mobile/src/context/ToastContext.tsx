import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRequiredContext } from '../lib/requiredContext';

const toastDurationMs = 3500;

const ToastMessageContext = createContext<string | null>(null);
const ShowToastContext = createContext<((message: string) => void) | null>(null);

type Props = { children: ReactNode };

export function ToastProvider({ children }: Props): ReactNode {
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const showToast = useCallback((message: string) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message });
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toastDurationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastMessageContext value={toast?.message ?? null}>{children}</ToastMessageContext>
    </ShowToastContext>
  );
}

/** Confirms a success whose result is not on the screen. Errors belong beside their cause instead. */
export function useToast(): (message: string) => void {
  return useRequiredContext(ShowToastContext);
}

export function useToastMessage(): string | null {
  return use(ToastMessageContext);
}
