import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Sheet } from '../../../components';
import CalendarOptions from './CalendarOptions';

export default function CalendarOptionsButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('calendar.options');

  return (
    <>
      <IconButton icon={SlidersHorizontal} label={title} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <CalendarOptions />
      </Sheet>
    </>
  );
}
