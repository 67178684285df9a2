import type { Point } from '@parvis/core/rules/geo';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { RideMap } from '../../components/rides/RideMap';
import { Text } from '../../components/Text';

type Props = {
  title: string;
  initialPoint: Point | null;
  position: Point | null;
  onPick: (point: Point) => void;
  onClose: () => void;
};

export function PointPickerModal({ title, initialPoint, position, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  // Fixed when the modal opens, so a position that arrives late does not move the pin.
  const [focus] = useState(initialPoint ? [initialPoint] : []);
  const [point, setPoint] = useState(initialPoint);

  function handleConfirm(): void {
    if (point) onPick(point);
    onClose();
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={<Button label={t('Use this point')} disabled={!point} onPress={handleConfirm} />}
      hasList
    >
      <Text color="secondaryText">{t('Tap or drag the map to place the pin.')}</Text>
      <RideMap focus={focus} position={position} onCenterChange={setPoint} style={styles.map} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
