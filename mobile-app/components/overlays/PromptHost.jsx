import ConfirmSheet from './ConfirmSheet';
import OptionSheet from './OptionSheet';
import { answerPrompt, dismissPrompt, usePromptStore } from './prompts';

const acceptPrompt = () => answerPrompt(true);

/** Displays the sheets of confirm() and chooseOption(). Mount one, after the navigator. */
export default function PromptHost() {
  const { type, sheetProps } = usePromptStore((state) => state.prompt) ?? {};

  return (
    <>
      <ConfirmSheet
        {...sheetProps}
        isOpen={type === 'confirm'}
        onConfirm={acceptPrompt}
        onClose={dismissPrompt}
      />
      <OptionSheet
        {...sheetProps}
        isOpen={type === 'option'}
        onChoose={answerPrompt}
        onClose={dismissPrompt}
      />
    </>
  );
}
