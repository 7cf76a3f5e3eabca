import { addDays } from '@plumjar/core';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useOpenMainScreen, useToday } from '../../../hooks';

/** Leads from an empty week to the templates. A future `startDate` is preselected there. */
export default function TemplateOffer({ startDate, style }) {
  const { t } = useTranslation();
  const openMainScreen = useOpenMainScreen();
  const isPastWeek = addDays(startDate, 6) < useToday();

  if (isPastWeek) return null;
  return (
    <Banner
      icon={Sparkles}
      message={t('templates.offer')}
      onAction={() => openMainScreen('Templates', { startDate })}
      style={style}
    />
  );
}
