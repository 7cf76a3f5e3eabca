import ConfirmSheet from './ConfirmSheet';
import OptionSheet from './OptionSheet';
import { answerPrompt, usePromptStore } from './prompts';

const acceptPrompt = () => answerPrompt(true);
const cancelPrompt = () => answerPrompt(null);

/** Displays the sheets of confirm() and chooseOption(). Mount one, after the navigator. */
export default function PromptHost() {
  const { type, sheetProps } = usePromptStore((state) => state.prompt) ?? {};

  return (
    <>
      <ConfirmSheet
        {...sheetProps}
        isOpen={type === 'confirm'}
        onConfirm={acceptPrompt}
        onClose={cancelPrompt}
      />
      <OptionSheet
        {...sheetProps}
        isOpen={type === 'option'}
        onChoose={answerPrompt}
        onClose={cancelPrompt}
      />
    </>
  );
}
