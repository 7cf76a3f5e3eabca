// Each prompt resolves to the scope 'one' or 'future', or to null if the user cancels.
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { chooseOption, confirm } from '../../../components';
import { i18n } from '../../../i18n';

const createScopeOption = (scope) => ({ value: scope, label: i18n.t(`plans.scopes.${scope}`) });

/** @param {('one' | 'future')[]} scopes The result of listEditScopes(). */
export async function chooseEditScope(scopes) {
  if (!scopes.includes('future')) return 'one';
  return chooseOption({
    icon: Repeat,
    title: i18n.t('plans.editor.scopeTitle'),
    message: scopes.includes('one')
      ? i18n.t('plans.editor.scopeMessage')
      : i18n.t('plans.editor.ruleScopeMessage'),
    options: scopes.map(createScopeOption),
  });
}

function describeDeletion({ amount }) {
  if (amount > 0) return i18n.t('plans.deletion.reversesPoints', { count: amount });
  if (amount < 0) return i18n.t('plans.deletion.keepsPenalty');
  return i18n.t('plans.deletion.permanent');
}

export async function chooseDeletionScope({ planView, series }) {
  const prompt = {
    icon: Trash,
    title: i18n.t('plans.deletion.title', { title: planView.plan.title }),
    message: describeDeletion(planView),
  };
  if (!series) return (await confirm({ ...prompt, isDestructive: true })) ? 'one' : null;
  return chooseOption({
    ...prompt,
    options: ['one', 'future'].map((scope) => ({
      ...createScopeOption(scope),
      isDestructive: true,
    })),
  });
}
