import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translateValidationMessage } from '../../i18n';

/**
 * Connects a controlled component to a form from useEditorForm(). Other props go to the component.
 *
 * @param {object} props
 * @param {object} props.control The form's `control`.
 * @param {string} props.name The path of the value, such as 'rule.endDate'.
 * @param {React.ElementType} props.component Receives `value`, `onChange`, `onBlur`, `ref` and the
 *   translated `error`.
 * @param {string[]} [props.deps] Other fields to validate again when this one changes.
 */
export default function Field({ control, name, component: Component, deps, ...componentProps }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { deps } });
  // The user did not choose to focus this field, so leaving it empty is no error before a submit.
  const skipsBlurValidation = componentProps.autoFocus && value === '';

  return (
    <Component
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={skipsBlurValidation ? undefined : onBlur}
      error={error && translateValidationMessage(t, error.message ?? error.root?.message)}
      {...componentProps}
    />
  );
}
