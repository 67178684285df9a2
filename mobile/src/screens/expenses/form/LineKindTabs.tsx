import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useProfile } from '../../../context/ProfileContext';

type FormScreenName = 'NewExpense' | 'NewMileage';

type Props = { screenName: FormScreenName; reportId: string | undefined };

/** Each kind is a screen of its own, so switching asks before it discards typed input. */
export function LineKindTabs({ screenName, reportId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { mileageRate } = useProfile().company;
  if (!mileageRate) return null;
  return (
    <SegmentedControl<FormScreenName>
      value={screenName}
      options={[
        { value: 'NewExpense', label: t('Purchase') },
        { value: 'NewMileage', label: t('Mileage') },
      ]}
      onChange={(name) =>
        name !== screenName && navigation.replace(name, reportId ? { reportId } : undefined)
      }
    />
  );
}
