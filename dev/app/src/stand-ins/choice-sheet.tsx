import { Stack } from '@mall/mobile/src/ui/layout';
import { ListRow } from '@mall/mobile/src/ui/list-row';
import { Sheet } from '@mall/mobile/src/ui/sheet';
import { create } from 'zustand';

interface Choice {
  title: string;
  description?: string;
}

interface Prompt {
  title: string;
  choices: Choice[];
  close: (choiceIndex?: number) => void;
}

const usePrompt = create<{ prompt: Prompt | null }>(() => ({ prompt: null }));

/** Stands in for a system dialog. Resolves to undefined if it is dismissed. */
export function promptChoice<Item extends Choice>(title: string, choices: Item[]): Promise<Item | undefined> {
  return new Promise((resolve) => {
    function close(choiceIndex?: number) {
      usePrompt.setState({ prompt: null });
      resolve(choiceIndex === undefined ? undefined : choices[choiceIndex]);
    }
    usePrompt.setState({ prompt: { title, choices, close } });
  });
}

export function ChoiceSheet() {
  const { prompt } = usePrompt();
  if (!prompt) return null;
  return (
    <Sheet visible title={prompt.title} onClose={() => prompt.close()}>
      <Stack>
        {prompt.choices.map(({ title, description }, index) => (
          <ListRow key={title} title={title} description={description} onPress={() => prompt.close(index)} />
        ))}
      </Stack>
    </Sheet>
  );
}
