import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { playHaptic } from '../components/feedback/haptics';
import { showToast } from '../components/feedback/toast';
import { i18n } from '../i18n';

// The invalid field may be scrolled out of view.
function reportInvalidForm() {
  playHaptic('error');
  showToast({ tone: 'warning', message: i18n.t('components.invalidForm') });
}

/**
 * Returns a react-hook-form form that validates a field once it has lost focus. `handleSubmit`
 * passes the values as typed, because core parses them again with the same schema.
 *
 * @param {object} options
 * @param {object} options.schema A Valibot draft schema from core.
 * @param {object} options.defaultValues
 */
export function useEditorForm({ schema, defaultValues }) {
  const form = useForm({
    defaultValues,
    mode: 'onTouched',
    resolver: valibotResolver(schema, undefined, { raw: true }),
  });

  return { ...form, handleSubmit: (onValid) => form.handleSubmit(onValid, reportInvalidForm) };
}
