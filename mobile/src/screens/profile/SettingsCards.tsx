import type { ProfileChanges } from '@parvis/core/api/people';
import { languages } from '@parvis/core/rules/language';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { SwitchField } from '../../components/fields/SwitchField';
import { Notice } from '../../components/Notice';
import { SectionCard } from '../../components/SectionCard';
import { nameByLanguage } from '../../config/languages';
import { usePreferences } from '../../context/PreferencesContext';
import { useProfile } from '../../context/ProfileContext';
import { usePushGateway } from '../../context/PushGatewayContext';
import { useIsOnline } from '../../lib/connectivity';
import { useTaskRunner } from '../../lib/taskRunner';
import { useProfileUpdater } from '../../services/profile';

export function AlertSettingsCard(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useProfileUpdater();
  const hasPushGateway = usePushGateway() !== undefined;
  const { runTask, runningTaskName, error } = useTaskRunner();
  const isDisabled = !useIsOnline() || runningTaskName !== null;

  function saveChanges(changes: ProfileChanges): void {
    runTask('save', () => updateProfile(changes));
  }

  return (
    <SectionCard title={t('Alerts')}>
      {hasPushGateway && (
        <SwitchField
          label={t('Push alerts')}
          hint={t('When off, notifications still reach your inbox.')}
          value={profile.pushEnabled}
          disabled={isDisabled}
          onChange={(pushEnabled) => saveChanges({ pushEnabled })}
        />
      )}
      <SwitchField
        label={t('E-mail alerts')}
        hint={t('Only for what needs your action.')}
        value={profile.emailEnabled}
        disabled={isDisabled}
        onChange={(emailEnabled) => saveChanges({ emailEnabled })}
      />
      {error && <Notice tone="danger" message={error.message} />}
    </SectionCard>
  );
}

export function DisplaySettingsCard(): ReactNode {
  const { t } = useTranslation();
  const { language, theme, updatePreferences } = usePreferences();
  return (
    <SectionCard title={t('Display')}>
      <ChoiceField
        label={t('Language')}
        value={language}
        options={languages.map((value) => ({ value, label: nameByLanguage[value] }))}
        onChange={(value) => updatePreferences({ language: value })}
      />
      <ChoiceField<typeof theme>
        label={t('Theme')}
        value={theme}
        options={[
          { value: 'system', label: t('Automatic') },
          { value: 'light', label: t('Light') },
          { value: 'dark', label: t('Dark') },
        ]}
        onChange={(value) => updatePreferences({ theme: value })}
      />
    </SectionCard>
  );
}
