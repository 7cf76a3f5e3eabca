import { findTemplate } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { useFamilyQuery, useFirstResult } from '../../../hooks';

/** The built-in or own template as it was when the screen opened, or null. */
export function useTemplate(templateId) {
  const { language } = useTranslation().i18n;
  return useFirstResult(useFamilyQuery(findTemplate, { templateId, language }));
}
