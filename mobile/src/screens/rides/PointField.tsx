import type { Point } from '@parvis/core/rules/geo';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PickerBox } from '../../components/fields/PickerBox';
import type { FieldProps } from '../../lib/forms';
import { PointPickerModal } from '../../modals/rides/PointPickerModal';

/** Until it has a value, the picker opens at `otherEnd`, or else at `position`. */
type Props = FieldProps<Point | null> & { otherEnd: Point | null; position: Point | null };

export function PointField({ label, value, onChange, error, otherEnd, position }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function handleOpen(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <PickerBox
        label={label}
        text={value ? t('Pinned on the map') : undefined}
        icon={value ? MapPinCheck : MapPin}
        error={error}
        onPress={handleOpen}
      />
      {isOpen && (
        <PointPickerModal
          title={label}
          initialPoint={value ?? otherEnd ?? position}
          position={position}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
