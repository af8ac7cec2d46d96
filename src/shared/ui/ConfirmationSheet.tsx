import type {LucideIcon} from 'lucide-react-native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {IconBadge} from './IconBadge';
import {Sheet} from './Sheet';

interface ConfirmationSheetProps {
  icon: LucideIcon;
  tone: 'positive' | 'warning' | 'error';
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Called for either answer. */
  onClose: () => void;
}

export function ConfirmationSheet({
  icon,
  tone,
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: ConfirmationSheetProps) {
  const {t} = useTranslation();
  const isConfirmed = useRef(false);

  function closeAndConfirm(): void {
    // The button stays pressable while the sheet slides out.
    if (isConfirmed.current) {
      return;
    }
    isConfirmed.current = true;
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} subtitle={body} badge={<IconBadge icon={icon} tone={tone} size={56} />} onClose={onClose}>
      <Button label={confirmLabel} tone={tone === 'error' ? 'danger' : 'primary'} onPress={closeAndConfirm} />
      <Button label={cancelLabel ?? t('common.cancel')} tone="neutral" onPress={onClose} />
    </Sheet>
  );
}
